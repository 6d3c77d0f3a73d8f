/** @typedef {import("./client").Schemas} Schemas */
/** @typedef {import("./schema").paths} Paths */
/** @typedef {Paths["/reports/profit"]["get"]["parameters"]["query"]} Days */
/** @typedef {Paths["/reports/breakdown"]["get"]["parameters"]["query"]} BreakdownQuery */
/** @typedef {Paths["/reports/export"]["get"]["parameters"]["query"]} ExportQuery */

export function createReportsApi(client) {
  return {
    /** @type {(query: BreakdownQuery) => Promise<Schemas["Breakdown"]>} */
    getBreakdown: (params) => client.get("/reports/breakdown", { params }),
    /** @type {(days: Days) => Promise<Schemas["ProfitReport"]>} */
    getProfit: (params) => client.get("/reports/profit", { params }),
    /** @type {(days: Days) => Promise<Schemas["MembershipReport"]>} */
    getMembership: (params) => client.get("/reports/membership", { params }),
    /** @type {() => Promise<Schemas["BreakEven"]>} */
    getBreakEven: () => client.get("/reports/break-even"),
    /** @type {() => Promise<Schemas["Payback"]>} */
    getPayback: () => client.get("/reports/payback"),
    /** @type {(plan: Schemas["FeasibilityRequest"]) => Promise<Schemas["Feasibility"]>} */
    assessFeasibility: (plan) => client.post("/reports/feasibility", plan),
    /** @type {(query: ExportQuery) => Promise<ArrayBuffer>} */
    downloadReport: (params) =>
      client.get("/reports/export", { params, responseType: "arraybuffer" }),
    /** @type {(days: Days, offset: number) => Promise<Schemas["Expense"][]>} */
    listExpenses: (days, offset) => client.get("/expenses", { params: { ...days, offset } }),
    /** @type {(id: string, expense: Schemas["ExpenseChange"]) => Promise<Schemas["Expense"]>} */
    saveExpense: (id, expense) => client.put(`/expenses/${id}`, expense),
    /** @type {(id: string) => Promise<void>} */
    deleteExpense: (id) => client.delete(`/expenses/${id}`),
  };
}
