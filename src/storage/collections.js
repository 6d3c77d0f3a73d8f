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

export const SYNCED_COLLECTIONS = [...RESIDENT_COLLECTIONS, ...HISTORY_COLLECTIONS];

export function createEmptyRecords() {
  return Object.fromEntries(SYNCED_COLLECTIONS.map((name) => [name, new Map()]));
}
