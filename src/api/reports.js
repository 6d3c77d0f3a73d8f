export function createReportsApi() {
  return {};
}
