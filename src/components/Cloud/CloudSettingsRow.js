export function CloudSettingsRow() {
  return null;
}
