/** @typedef {import("./client").Schemas} Schemas */

export function createAlertsApi(client) {
  return {
    /** @type {() => Promise<Schemas["StockAlerts"]>} */
    getStockAlerts: () => client.get("/stock-alerts"),
  };
}
