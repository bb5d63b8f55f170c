/** Stored data that must not be overwritten. `status` is 'missing' or 'newerVersion'. */
export class StorageReadError extends Error {
  constructor(status, message) {
    super(message);
    this.name = 'StorageReadError';
    this.status = status;
  }
}
