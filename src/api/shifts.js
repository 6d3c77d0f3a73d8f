/** @typedef {import("./client").Schemas} Schemas */

export function createShiftsApi(client) {
  return {
    /** @type {(offset: number) => Promise<Schemas["ListedShift"][]>} */
    listShifts: (offset) => client.get("/shifts", { params: { offset } }),
  };
}
