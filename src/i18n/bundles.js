import enAuth from "./en/auth.json";
import enCheckout from "./en/checkout.json";
import enCommon from "./en/common.json";
import enHardware from "./en/hardware.json";
import enMembers from "./en/members.json";
import enSales from "./en/sales.json";
import enSettings from "./en/settings.json";
import enSync from "./en/sync.json";
import zhAuth from "./zh/auth.json";
import zhCheckout from "./zh/checkout.json";
import zhCommon from "./zh/common.json";
import zhHardware from "./zh/hardware.json";
import zhMembers from "./zh/members.json";
import zhSales from "./zh/sales.json";
import zhSettings from "./zh/settings.json";
import zhSync from "./zh/sync.json";

export const BUNDLES = {
  en: [enAuth, enCheckout, enCommon, enHardware, enMembers, enSales, enSettings, enSync],
  zh: [zhAuth, zhCheckout, zhCommon, zhHardware, zhMembers, zhSales, zhSettings, zhSync],
};
