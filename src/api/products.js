/** @typedef {import("./client").Schemas} Schemas */

export function createProductsApi(client) {
  return {
    /** @type {(productIds: string[]) => Promise<Schemas["ProductCost"][]>} */
    listCosts: (productIds) => client.post("/products/costs", { productIds }),
  };
}
