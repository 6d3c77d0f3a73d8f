import CheckoutScreen from "./Checkout";
import PaymentScreen from "./Payment";
import PaymentSettingsScreen from "./PaymentSettings";
import SaleCompleteScreen from "./SaleComplete";

export const checkoutRoutes = [
  { name: "Checkout", component: CheckoutScreen, permission: "sell" },
  { name: "Payment", component: PaymentScreen, permission: "sell" },
  {
    name: "SaleComplete",
    component: SaleCompleteScreen,
    permission: "sell",
    requiredParams: ["saleId"],
  },
  { name: "PaymentSettings", component: PaymentSettingsScreen, permission: "manageStore" },
];
