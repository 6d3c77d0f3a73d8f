import UnreadBadge from "../../support/UnreadBadge";

/** Section name -> the screens that it links to. A role sees only the screens it may open. */
export const SECTIONS = {
  store: [
    { routeName: "StoreDetails", icon: "storefront-outline", tone: "brand" },
    { routeName: "StoreFinances", icon: "calculator-outline", tone: "success" },
    { routeName: "Staff", icon: "people-outline", tone: "info" },
  ],
  selling: [
    { routeName: "PaymentSettings", icon: "card-outline", tone: "brand" },
    { routeName: "LoyaltySettings", icon: "star-outline", tone: "warning" },
    { routeName: "Categories", icon: "albums-outline", tone: "info" },
    { routeName: "ScaleLabelSettings", icon: "barcode-outline", tone: "success" },
    { routeName: "StockAlertSettings", icon: "notifications-outline", tone: "error" },
  ],
  device: [
    { routeName: "Hardware", icon: "print-outline", tone: "success" },
    { routeName: "SwitchStaff", icon: "keypad-outline", tone: "brand" },
    { routeName: "Sync", icon: "cloud-done-outline", tone: "info" },
  ],
  data: [
    { routeName: "Import", icon: "download-outline", tone: "success" },
    { routeName: "Export", icon: "share-outline", tone: "brand" },
    { routeName: "StoreData", icon: "archive-outline", tone: "warning" },
  ],
  support: [
    { routeName: "Help", icon: "help-buoy-outline", tone: "error", Badge: UnreadBadge },
    { routeName: "Credits", icon: "information-circle-outline", tone: "info" },
  ],
};
