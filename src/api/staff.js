export function createStaffApi() {
  return {};
}
