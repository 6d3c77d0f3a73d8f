import { postFiles } from "./uploads";

/** @typedef {import("./client").Schemas} Schemas */
/** @typedef {import("./schema").paths} Paths */
/** @typedef {Paths["/imports"]["post"]["parameters"]["query"]} ImportQuery */
/** @typedef {import("expo-document-picker").DocumentPickerAsset} Asset */

// Long enough for the largest file that the server accepts.
const TRANSFER_TIMEOUT_MS = 300_000;

export function createImportsApi(client) {
  function postSpreadsheet(path, asset, { columnFields, ...query }) {
    const params = { ...query, columnFields: columnFields?.join(",") };
    return postFiles(client, path, { assets: [asset], params, timeout: TRANSFER_TIMEOUT_MS });
  }

  return {
    /** @type {(asset: Asset, query: ImportQuery) => Promise<Schemas["ImportReport"]>} */
    previewImport: (asset, query) => postSpreadsheet("/imports/preview", asset, query),
    /** @type {(asset: Asset, query: ImportQuery) => Promise<Schemas["ImportReport"]>} */
    runImport: (asset, query) => postSpreadsheet("/imports", asset, query),
    /** @type {(query: Paths["/exports"]["get"]["parameters"]["query"]) => Promise<ArrayBuffer>} */
    downloadExport: (params) =>
      client.get("/exports", { params, responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS }),
  };
}
