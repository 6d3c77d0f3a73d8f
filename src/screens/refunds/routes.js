import RefundScreen from "./Refund";
import RefundDetailScreen from "./RefundDetail";

export const refundRoutes = [
  { name: "Refund", component: RefundScreen, permission: "sell", requiredParams: ["saleId"] },
  {
    name: "RefundDetail",
    component: RefundDetailScreen,
    permission: "sell",
    requiredParams: ["saleId", "refundId"],
  },
];
