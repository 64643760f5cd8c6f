export const BODY_LIMIT_BYTES = 16 * 1024;

/** An error that is sent to the client as `{ code, message }`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(statusCode, code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const createParameterError = (message) => new ApiError(400, 'INVALID_PARAMETER', message);

const FASTIFY_ERRORS = {
  FST_ERR_BAD_URL: [400, 'INVALID_PARAMETER', 'path: invalid percent-encoding'],
  FST_ERR_MAX_PARAM_LENGTH: [414, 'INVALID_PARAMETER', 'path: a segment is too long'],
  FST_ERR_CTP_BODY_TOO_LARGE: [413, 'BODY_TOO_LARGE', `body: must be at most ${BODY_LIMIT_BYTES} bytes`],
  FST_ERR_CTP_EMPTY_JSON_BODY: [400, 'INVALID_JSON', 'body: must not be empty when Content-Type is application/json'],
  FST_ERR_CTP_INVALID_JSON_BODY: [400, 'INVALID_JSON', 'body: must be valid JSON'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: [415, 'UNSUPPORTED_MEDIA_TYPE', 'Content-Type: must be application/json'],
};

/** Returns the ApiError that describes `error` to the client, or null if `error` is the server's own fault. */
function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (Object.hasOwn(FASTIFY_ERRORS, error.code)) return new ApiError(...FASTIFY_ERRORS[error.code]);
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  return isClientError ? new ApiError(error.statusCode, 'INVALID_REQUEST', error.message) : null;
}

export function sendError(error, request, reply) {
  const apiError = toApiError(error);
  if (!apiError) request.log.error({ err: error }, 'Request failed');
  const { statusCode, code, message } = apiError ?? new ApiError(500, 'INTERNAL_ERROR', 'Internal server error');
  if (apiError?.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.code(statusCode).header('cache-control', 'no-store').send({ code, message });
}

export function sendRouteNotFound(request, reply) {
  const [path] = request.url.split('?');
  sendError(new ApiError(404, 'ROUTE_NOT_FOUND', `No route for ${request.method} ${path}`), request, reply);
}
