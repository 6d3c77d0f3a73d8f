/** Binds the `ai` service to the endpoints that implement it. */
export function createAiService(api) {
  return { recogniseNote: api.intakes.recogniseNote };
}
