export function createSupportApi() {
  return {};
}
