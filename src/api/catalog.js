/** @typedef {import("./client").Schemas} Schemas */

// A customer is waiting, and quick-add is the fallback.
const LOOKUP_TIMEOUT_MS = 4000;

export function createCatalogApi(client) {
  return {
    /** @type {(barcode: string) => Promise<Schemas["CatalogItem"] | null>} */
    async lookUpBarcode(barcode) {
      const path = `/catalog/${encodeURIComponent(barcode)}`;
      return (await client.get(path, { timeout: LOOKUP_TIMEOUT_MS })).item;
    },
  };
}
