export function createFakePdfRenderer() {
  return {};
}
