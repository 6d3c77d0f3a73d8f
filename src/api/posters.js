export function createPostersApi() {
  return {};
}
