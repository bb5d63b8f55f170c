export function createFakeWidget() {
  return {};
}
