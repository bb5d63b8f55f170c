export function createFakeCloudAccount() {
  return {};
}
