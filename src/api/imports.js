export function createImportsApi() {
  return {};
}
