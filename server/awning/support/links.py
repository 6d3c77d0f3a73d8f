"""What an agent can attach to a reply. The app bundles the guides and opens the screens."""

GUIDE_TITLES = {
    "printer": "Connect a printer",
    "blankLabels": "Fix blank labels",
    "scale": "Connect a scale",
    "scaleLabels": "Sell from scale labels",
    "offline": "Sell without internet",
    "refunds": "Refund or exchange a sale",
    "import": "Import your products",
    "closeShift": "Close a shift",
    "markdown": "Mark down for the evening",
    "waste": "Write off spoiled stock",
}

SCREEN_TITLES = {
    "newProduct": "New product",
    "receiptPrinter": "Receipt printer",
    "labelPrinter": "Label printer",
    "scale": "Scale",
    "sync": "Sync",
    "checkout": "Checkout",
    "sales": "Sales",
    "importProducts": "Import products",
    "shift": "Shift",
    "scaleLabels": "Scale labels",
    "newPromotion": "New promotion",
    "stockRecords": "Stock records",
}
