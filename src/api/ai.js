/** Binds the `ai` service to the endpoints that implement it. */
export function createAiService(api) {
  return {
    plan: api.plans.generatePromotionPlan,
    poster: api.posters.generatePoster,
    recogniseNote: api.intakes.recogniseNote,
  };
}
