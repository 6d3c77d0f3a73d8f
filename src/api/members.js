/** @typedef {import("./client").Schemas} Schemas */

export function createMembersApi(client) {
  return {
    /** @type {(memberId: string, offset: number) => Promise<Schemas["BalanceTxn"][]>} */
    listBalanceTxns: (memberId, offset) =>
      client.get(`/members/${memberId}/balance-txns`, { params: { offset } }),
    /** @type {(memberId: string, offset: number) => Promise<Schemas["PointsTxn"][]>} */
    listPointsTxns: (memberId, offset) =>
      client.get(`/members/${memberId}/points-txns`, { params: { offset } }),
  };
}
