/**
 * `reason` is 'signInRequired', 'accountChanged', 'updateRequired', 'timeout', 'tooLarge',
 * 'storageFull' or 'failed'.
 */
export class CloudError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'CloudError';
    this.reason = reason;
  }
}
