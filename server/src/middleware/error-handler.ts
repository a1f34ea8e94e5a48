import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ERROR_STATUS_CODES, type ErrorCode } from '@tabelou/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../core/connection-errors';
import { ApiError } from '../core/errors';
import { SECURITY_HEADERS } from './security-headers';

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};
const PARSER_ERROR_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};
/** Also replaces what a route set before it failed, so that no error is cached or mislabelled. */
const ERROR_HEADERS = { ...SECURITY_HEADERS, 'content-type': 'application/json; charset=utf-8' };

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    return new ApiError(FRAMEWORK_ERROR_CODES[statusCode] ?? 'validation_failed', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return isConnectionError(error)
    ? new ApiError(
        'service_unavailable',
        'The database or the photo store is unreachable. Retry shortly.',
      )
    : new ApiError('internal_error', `Request ${request.id} failed on the server.`);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error, request);
  void reply
    .status(ERROR_STATUS_CODES[apiError.code])
    .headers(ERROR_HEADERS)
    .send(apiError.toResponse());
}

/** Answers a request that Node's HTTP parser rejected, for which no `reply` exists. */
export function sendParserError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const status = PARSER_ERROR_STATUSES[error.code] ?? 400;
    const body = JSON.stringify(
      new ApiError(
        'validation_failed',
        `The HTTP request is unreadable (${error.code}).`,
      ).toResponse(),
    );
    const headers = { ...ERROR_HEADERS, 'content-length': body.length, connection: 'close' };
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    socket.write(
      [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...headerLines, '', body].join('\r\n'),
    );
  }
  socket.destroy();
}
