import { checkoutRoutes } from "../screens/checkout/routes";
import { hardwareRoutes } from "../screens/hardware/routes";
import { importRoutes } from "../screens/imports/routes";
import { marketingRoutes } from "../screens/marketing/routes";
import { memberRoutes } from "../screens/members/routes";
import { productRoutes } from "../screens/products/routes";
import { promotionRoutes } from "../screens/promotions/routes";
import { refundRoutes } from "../screens/refunds/routes";
import { reportRoutes } from "../screens/reports/routes";
import { saleRoutes } from "../screens/sales/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { shiftRoutes } from "../screens/shifts/routes";
import { staffRoutes } from "../screens/staff/routes";
import { stockRoutes } from "../screens/stock/routes";
import { supportRoutes } from "../screens/support/routes";
import { syncRoutes } from "../screens/sync/routes";

/**
 * A route is `{name, component}`, optionally with a `permission`, the `requiredParams` of a link
 * to it, and a drawer entry's `Badge` component. Its title is the translation `routes.<name>`.
 */
export const ROUTES = [
  ...checkoutRoutes,
  ...saleRoutes,
  ...productRoutes,
  ...settingsRoutes,
  ...hardwareRoutes,
  ...stockRoutes,
  ...importRoutes,
  ...memberRoutes,
  ...promotionRoutes,
  ...refundRoutes,
  ...supportRoutes,
  ...reportRoutes,
  ...shiftRoutes,
  ...staffRoutes,
  ...marketingRoutes,
  ...syncRoutes,
];

// Route name -> Ionicons name, in display order.
export const TAB_ICONS = {
  Checkout: "cart",
  Sales: "receipt",
  Products: "cube",
  Members: "people",
  Reports: "stats-chart",
};

export const DRAWER_ICONS = {
  Intakes: "document-text",
  StockAlerts: "notifications",
  StockRecords: "clipboard",
  Promotions: "pricetags",
  PosterStudio: "color-palette",
  Shift: "cash",
  SwitchStaff: "swap-horizontal",
  Settings: "settings",
  Help: "help-buoy",
};

/** Returns the `routes` that `icons` names, in its order. */
export function selectRoutes(routes, icons) {
  return Object.keys(icons).flatMap((name) => routes.filter((route) => route.name === name));
}
