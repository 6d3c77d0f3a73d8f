// `server/awning/support/links.py` offers agents the same ids.

/** The text of a guide is under `guides.<id>`. `screenId` is the screen that it is about. */
export const GUIDES = {
  printer: { icon: "print-outline", tone: "success", screenId: "receiptPrinter" },
  blankLabels: { icon: "pricetag-outline", tone: "warning", screenId: "labelPrinter" },
  scale: { icon: "scale-outline", tone: "info", screenId: "scale" },
  scaleLabels: { icon: "barcode-outline", tone: "info", screenId: "scaleLabels" },
  offline: { icon: "cloud-offline-outline", tone: "brand", screenId: "sync" },
  refunds: { icon: "return-down-back-outline", tone: "error", screenId: "sales" },
  import: { icon: "download-outline", tone: "info", screenId: "importProducts" },
  closeShift: { icon: "cash-outline", tone: "success", screenId: "shift" },
  markdown: { icon: "time-outline", tone: "error", screenId: "newPromotion" },
  waste: { icon: "trash-outline", tone: "warning", screenId: "stockRecords" },
};

/** The label of a screen's button is `support.screens.<id>`. */
export const SCREENS = {
  newProduct: { routeName: "ProductEdit" },
  receiptPrinter: { routeName: "PrinterSetup", params: { kind: "receipt" } },
  labelPrinter: { routeName: "PrinterSetup", params: { kind: "label" } },
  scale: { routeName: "ScaleSetup" },
  sync: { routeName: "Sync" },
  checkout: { routeName: "Checkout", isTab: true },
  sales: { routeName: "Sales", isTab: true },
  importProducts: { routeName: "Import", params: { kind: "products" } },
  shift: { routeName: "Shift" },
  scaleLabels: { routeName: "ScaleLabelSettings" },
  newPromotion: { routeName: "PromotionEdit" },
  stockRecords: { routeName: "StockRecords" },
};
