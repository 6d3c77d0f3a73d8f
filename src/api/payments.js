/** @typedef {import("./client").Schemas} Schemas */

export function createPaymentsApi(client) {
  return {
    /** @type {(amount: number, code: string, id: string) => Promise<Schemas["Charge"]>} */
    createCharge: (amount, code, id) => client.post("/payments/charges", { id, amount, code }),
    /** @type {(id: string) => Promise<Schemas["Charge"]>} */
    queryCharge: (id) => client.get(`/payments/charges/${id}`),
    /** @type {(id: string) => Promise<Schemas["Charge"]>} */
    cancelCharge: (id) => client.post(`/payments/charges/${id}/cancel`),
  };
}
