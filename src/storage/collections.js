/** Synced collections that a register loads at start-up. */
export const RESIDENT_COLLECTIONS = [
  "stores",
  "staffMembers",
  "flags",
  "categories",
  "products",
  "stockLevels",
  "suppliers",
  "members",
  "memberLevels",
  "promotions",
  "shifts",
];

/** Synced collections that a register keeps for 14 days and loads on demand. */
export const HISTORY_COLLECTIONS = ["sales", "refunds"];

export function createEmptyRecords() {
  const names = [...RESIDENT_COLLECTIONS, ...HISTORY_COLLECTIONS];
  return Object.fromEntries(names.map((name) => [name, new Map()]));
}
