export function createShiftsApi() {
  return {};
}
