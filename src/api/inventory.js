/** @typedef {import("./client").Schemas} Schemas */
/** @typedef {import("./schema").paths["/stock-moves"]["get"]["parameters"]["query"]} MoveQuery */

export function createInventoryApi(client) {
  return {
    /** @type {(params: MoveQuery) => Promise<Schemas["StockMove"][]>} */
    listMoves: (params) => client.get("/stock-moves", { params }),
  };
}
