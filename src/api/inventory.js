export function createInventoryApi() {
  return {};
}
