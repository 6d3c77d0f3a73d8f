// Seeded by `server/dev/demo/seed.py`.
export const DEMO_PHONES = {
  owner: "+12025550101",
  cashier: "+12025550102",
  clerk: "+12025550103",
  emptyStore: "+12025550104",
};

export const SAMPLE_BARCODES = {
  // Sparkling water, by the bottle and by the box, in the demo store.
  product: "9520000000011",
  box: "9520000005016",
  // "Harbour Sparkling water" at 1.00, and "Old Mill Sparkling water" without a price.
  catalog: "9520000010010",
  unpricedCatalog: "9520000010058",
  unknown: "9529999999993",
};

// The scripts of `server/dev/fakes.py`.
export const PAYMENT_CODES = {
  paid: "130000000000000000",
  declined: "130000000000000001",
  pendingThenPaid: "130000000000000002",
  pendingForever: "130000000000000003",
  replyLost: "130000000000000004",
};
