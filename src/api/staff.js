/** @typedef {import("./client").Schemas} Schemas */

// Exporting or deleting years of records takes minutes.
const WHOLE_STORE_CONFIG = { timeout: 600_000 };

export function createStaffApi(client) {
  return {
    /** @type {() => Promise<Schemas["Team"]>} */
    getTeam: () => client.get("/staff"),
    /** @type {(staffId: string, body: Schemas["StaffChange"]) => Promise<Schemas["StaffMember"]>} */
    updateStaffMember: (staffId, body) => client.patch(`/staff/${staffId}`, body),
    /** @type {(body: Schemas["NewInvitation"]) => Promise<Schemas["Invitation"]>} */
    inviteStaffMember: (body) => client.post("/invitations", body),
    /** @type {(invitationId: string) => Promise<void>} */
    cancelInvitation: (invitationId) => client.delete(`/invitations/${invitationId}`),
    /** @type {(registerId: string) => Promise<void>} */
    signOutRegister: (registerId) => client.post(`/registers/${registerId}/sign-out`),
    /** @type {() => Promise<Schemas["StoreFinances"]>} */
    getStoreFinances: () => client.get("/store/finances"),
    /** @type {(code: string) => Promise<ArrayBuffer>} */
    exportStore: (code) =>
      client.post(
        "/store/export",
        { code },
        { ...WHOLE_STORE_CONFIG, responseType: "arraybuffer" },
      ),
    /** @type {(code: string) => Promise<void>} */
    deleteStore: (code) => client.post("/store/delete", { code }, WHOLE_STORE_CONFIG),
  };
}
