export function RecoverySettingsRow() {
  return null;
}
