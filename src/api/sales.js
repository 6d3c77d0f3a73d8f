/** @typedef {import("./client").Schemas} Schemas */
/** @typedef {import("./schema").paths["/sales"]["get"]["parameters"]["query"]} SaleQuery */

export function createSalesApi(client) {
  return {
    /** @type {(params: SaleQuery) => Promise<Schemas["Sale"][]>} */
    listSales: (params) => client.get("/sales", { params }),
    /** @type {(saleId: string) => Promise<Schemas["Sale"]>} */
    getSale: (saleId) => client.get(`/sales/${saleId}`),
    /** @type {(saleId: string) => Promise<Schemas["Refund"][]>} */
    listRefunds: (saleId) => client.get("/refunds", { params: { saleId } }),
  };
}
