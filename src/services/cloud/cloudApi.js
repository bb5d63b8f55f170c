import {fromByteArray} from 'base64-js';
import noop from 'lodash/noop';
import {z} from 'zod';
import {idSchema, timestampSchema} from '~domain/schemas/fields';
import {hasNewerFormat, parseSyncPage} from '~domain/syncEnvelopes';
import {CloudError} from './CloudError';
import {sendRequest} from './sendRequest';

/** The server keeps this many backups for each user. */
export const MAX_BACKUP_COUNT = 30;

const backupSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  sizeBytes: z.int(),
});
const backupListSchema = z.array(backupSchema);
const receiptIdListSchema = z.array(z.string());

/**
 * Returns one function for each route of the backend. Paths are absolute. `isInteractive` is true
 * when a tap caused the requests, which lets Android show its sign-in sheet.
 */
export function createCloudApi(
  {config, cloudAccount, fileSystem},
  {isInteractive},
) {
  function callRoute(method, url, options) {
    return sendRequest(
      {cloudAccount, isInteractive},
      {baseURL: config.apiUrl, method, url, ...options},
    );
  }

  async function uploadFile(url, {path, mimeType, onProgress = noop}) {
    const data = new FormData();
    data.append('file', await fileSystem.getUploadPart(path, mimeType));
    return callRoute('PUT', url, {data, onTransferProgress: onProgress});
  }

  function downloadFile(url, responseType) {
    return callRoute('GET', url, {responseType, onTransferProgress: noop});
  }

  return {
    /** Resolves to one validated page: `{userId, cursor, hasMore, batch}`. */
    async syncRecords({userId, cursor, envelopes}) {
      const body = await callRoute('POST', '/sync', {
        data: {userId, cursor, records: envelopes},
      });
      if (hasNewerFormat(body.records)) {
        throw new CloudError(
          'updateRequired',
          'POST /sync returned a record with a newer formatVersion',
        );
      }
      return parseSyncPage(body);
    },

    async listBackups() {
      return backupListSchema.parse(await callRoute('GET', '/backups'));
    },

    /** Calls `onProgress` with the uploaded fraction, and resolves to `{id, createdAt, sizeBytes}`. */
    async uploadBackup(path, onProgress) {
      const mimeType = 'application/octet-stream';
      return backupSchema.parse(
        await uploadFile('/backups', {path, mimeType, onProgress}),
      );
    },

    // A snapshot is ASCII, and as text it needs no decoding in JavaScript.
    async downloadBackup(id, path) {
      const text = await downloadFile(`/backups/${id}`, 'text');
      await fileSystem.writeJson(path, text);
    },

    async listReceiptIds() {
      return receiptIdListSchema.parse(await callRoute('GET', '/receipts'));
    },

    async uploadReceipt(id, path) {
      await uploadFile(`/receipts/${id}`, {path, mimeType: 'image/jpeg'});
    },

    async downloadReceipt(id, path) {
      const buffer = await downloadFile(`/receipts/${id}`, 'arraybuffer');
      await fileSystem.writeBase64(path, fromByteArray(new Uint8Array(buffer)));
    },

    async deleteAccount() {
      await callRoute('DELETE', '/account');
    },
  };
}
