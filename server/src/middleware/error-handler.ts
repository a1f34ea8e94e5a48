import { ERROR_STATUS_CODES, type ErrorCode } from '@tabelou/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../core/errors';

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    return new ApiError(FRAMEWORK_ERROR_CODES[statusCode] ?? 'validation_failed', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return new ApiError('internal_error', `Request ${request.id} failed on the server.`);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error, request);
  void reply.status(ERROR_STATUS_CODES[apiError.code]).send(apiError.toResponse());
}
