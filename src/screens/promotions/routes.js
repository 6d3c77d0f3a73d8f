import PromotionEditScreen from "./PromotionEdit";
import PromotionsScreen from "./Promotions";

export const promotionRoutes = [
  { name: "Promotions", component: PromotionsScreen, permission: "manageStore" },
  { name: "PromotionEdit", component: PromotionEditScreen, permission: "manageStore" },
];
