import CheckoutScreen from "./Checkout";
import PaymentScreen from "./Payment";
import SaleCompleteScreen from "./SaleComplete";

export const checkoutRoutes = [
  { name: "Checkout", component: CheckoutScreen, permission: "sell" },
  { name: "Payment", component: PaymentScreen, permission: "sell" },
  { name: "SaleComplete", component: SaleCompleteScreen, permission: "sell" },
];
