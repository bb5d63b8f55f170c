const {ApiError} = require('./ApiError');

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const isTooLarge = error.statusCode === 413;
    return new ApiError(
      isTooLarge ? 'payload_too_large' : 'invalid_request',
      error.message,
    );
  }
  return new ApiError('internal_error', 'The request failed on the server.');
}

/** Sends any error as `{code, message}`. The text of an unexpected error goes only to the log. */
function sendError(error, request, reply) {
  const {statusCode, code, message, responseFields} = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  reply.code(statusCode).send({code, message, ...responseFields});
}

module.exports = {sendError};
