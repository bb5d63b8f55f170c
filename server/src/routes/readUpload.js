const {ApiError} = require('../ApiError');

const FIELD_NAME = 'file';
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createTooLargeError(maxBytes) {
  return new ApiError(
    'payload_too_large',
    `The file exceeds the limit of ${maxBytes} bytes.`,
  );
}

function createMalformedError() {
  return new ApiError(
    'invalid_request',
    `The body must be multipart/form-data with one non-empty file field named "${FIELD_NAME}".`,
  );
}

/** Reads the form to its end, because the parser reports a truncated body only after the last part. */
async function readFileField(request, maxBytes) {
  const limits = {fileSize: maxBytes, files: 1, fields: 0};
  let content = null;
  for await (const part of request.files({limits})) {
    const partContent = await part.toBuffer();
    if (part.fieldname === FIELD_NAME) {
      content = partContent;
    }
  }
  return content;
}

/** Resolves to the file that `request` uploads, a Buffer of 1 to `maxBytes` bytes. */
async function readUpload(request, maxBytes) {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError(maxBytes);
  }
  const content = await readFileField(request, maxBytes).catch(error => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? createTooLargeError(maxBytes)
      : createMalformedError();
  });
  if (content === null || content.length === 0) {
    throw createMalformedError();
  }
  return content;
}

module.exports = {readUpload};
