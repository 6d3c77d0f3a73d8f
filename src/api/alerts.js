export function createAlertsApi() {
  return {};
}
