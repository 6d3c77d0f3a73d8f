import SaleDetailScreen from "./SaleDetail";
import SalesScreen from "./Sales";

export const saleRoutes = [
  { name: "Sales", component: SalesScreen, permission: "sell" },
  {
    name: "SaleDetail",
    component: SaleDetailScreen,
    permission: "sell",
    requiredParams: ["saleId"],
  },
];
