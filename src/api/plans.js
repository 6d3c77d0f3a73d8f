/** @typedef {import("./client").Schemas} Schemas */

export function createPlansApi(client) {
  return {
    /** @type {(language: string) => Promise<Schemas["PlanList"]>} */
    generatePromotionPlan: (language) => client.get("/promotion-plans", { params: { language } }),
  };
}
