export function createIntakesApi() {
  return {};
}
