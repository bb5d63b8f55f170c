export function createFakeImagePicker() {
  return {};
}
