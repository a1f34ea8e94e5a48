import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/**
 * Writes one line per request, with the route's pattern in place of the URL: a search can contain
 * a plate or a phone number, and `/cities/nearest` takes the device's coordinates.
 */
export class AccessLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url ?? null,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        clientAddress: request.ip,
        err: error ?? undefined,
      },
      'Request completed',
    );
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'Reply was already sent');
  }

  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    this.headersAlreadySent(error, request);
  }
}
