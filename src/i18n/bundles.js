import enAuth from "./en/auth.json";
import enCheckout from "./en/checkout.json";
import enCommon from "./en/common.json";
import enHardware from "./en/hardware.json";
import enImports from "./en/imports.json";
import enMembers from "./en/members.json";
import enProducts from "./en/products.json";
import enPromotions from "./en/promotions.json";
import enRefunds from "./en/refunds.json";
import enSales from "./en/sales.json";
import enSettings from "./en/settings.json";
import enStock from "./en/stock.json";
import enSync from "./en/sync.json";
import zhAuth from "./zh/auth.json";
import zhCheckout from "./zh/checkout.json";
import zhCommon from "./zh/common.json";
import zhHardware from "./zh/hardware.json";
import zhImports from "./zh/imports.json";
import zhMembers from "./zh/members.json";
import zhProducts from "./zh/products.json";
import zhPromotions from "./zh/promotions.json";
import zhRefunds from "./zh/refunds.json";
import zhSales from "./zh/sales.json";
import zhSettings from "./zh/settings.json";
import zhStock from "./zh/stock.json";
import zhSync from "./zh/sync.json";

export const BUNDLES = {
  en: [
    enAuth,
    enCheckout,
    enCommon,
    enHardware,
    enImports,
    enMembers,
    enProducts,
    enPromotions,
    enRefunds,
    enSales,
    enSettings,
    enStock,
    enSync,
  ],
  zh: [
    zhAuth,
    zhCheckout,
    zhCommon,
    zhHardware,
    zhImports,
    zhMembers,
    zhProducts,
    zhPromotions,
    zhRefunds,
    zhSales,
    zhSettings,
    zhStock,
    zhSync,
  ],
};
