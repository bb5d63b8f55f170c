// iOS reports every failed write as ENOENT, so free space is the only sign of a full disk.
const MIN_FREE_BYTES = 50 * 1000 * 1000;

/** `code` is 'damaged', 'newerVersion', 'unreadable', 'diskFull', 'writeFailed' or 'recordsChanged'. */
export class SnapshotError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'SnapshotError';
    this.code = code;
  }
}

/** Resolves to `error` as a SnapshotError. An I/O error becomes 'diskFull' if space is short, else `defaultCode`. */
export async function classifyError(fileSystem, error, defaultCode) {
  if (error instanceof SnapshotError) {
    return error;
  }
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
  const code = freeBytes < MIN_FREE_BYTES ? 'diskFull' : defaultCode;
  return new SnapshotError(code, error.message);
}
