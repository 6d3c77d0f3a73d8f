import enAuth from "./en/auth.json";
import enCheckout from "./en/checkout.json";
import enCommon from "./en/common.json";
import enHardware from "./en/hardware.json";
import enImports from "./en/imports.json";
import enMarketing from "./en/marketing.json";
import enMembers from "./en/members.json";
import enProducts from "./en/products.json";
import enPromotions from "./en/promotions.json";
import enRefunds from "./en/refunds.json";
import enReports from "./en/reports.json";
import enSales from "./en/sales.json";
import enSettings from "./en/settings.json";
import enShifts from "./en/shifts.json";
import enStaff from "./en/staff.json";
import enStock from "./en/stock.json";
import enSupport from "./en/support.json";
import enSync from "./en/sync.json";
import zhAuth from "./zh/auth.json";
import zhCheckout from "./zh/checkout.json";
import zhCommon from "./zh/common.json";
import zhHardware from "./zh/hardware.json";
import zhImports from "./zh/imports.json";
import zhMarketing from "./zh/marketing.json";
import zhMembers from "./zh/members.json";
import zhProducts from "./zh/products.json";
import zhPromotions from "./zh/promotions.json";
import zhRefunds from "./zh/refunds.json";
import zhReports from "./zh/reports.json";
import zhSales from "./zh/sales.json";
import zhSettings from "./zh/settings.json";
import zhShifts from "./zh/shifts.json";
import zhStaff from "./zh/staff.json";
import zhStock from "./zh/stock.json";
import zhSupport from "./zh/support.json";
import zhSync from "./zh/sync.json";

export const BUNDLES = {
  en: [
    enAuth,
    enCheckout,
    enCommon,
    enHardware,
    enImports,
    enMarketing,
    enMembers,
    enProducts,
    enPromotions,
    enRefunds,
    enReports,
    enSales,
    enSettings,
    enShifts,
    enStaff,
    enStock,
    enSupport,
    enSync,
  ],
  zh: [
    zhAuth,
    zhCheckout,
    zhCommon,
    zhHardware,
    zhImports,
    zhMarketing,
    zhMembers,
    zhProducts,
    zhPromotions,
    zhRefunds,
    zhReports,
    zhSales,
    zhSettings,
    zhShifts,
    zhStaff,
    zhStock,
    zhSupport,
    zhSync,
  ],
};
