export function SyncFailureBadge() {
  return null;
}
