import RefundScreen from "./Refund";
import RefundDetailScreen from "./RefundDetail";

export const refundRoutes = [
  { name: "Refund", component: RefundScreen, permission: "sell" },
  { name: "RefundDetail", component: RefundDetailScreen, permission: "sell" },
];
