const STATUS_BY_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  user_mismatch: 409,
  payload_too_large: 413,
  storage_full: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

/** An error whose `code`, `message` and `responseFields` are sent to the client. */
class ApiError extends Error {
  constructor(code, message, responseFields = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.responseFields = responseFields;
  }
}

module.exports = {ApiError};
