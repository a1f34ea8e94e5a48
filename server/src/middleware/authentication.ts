import type { FastifyRequest } from 'fastify';
import { ApiError } from '../core/errors';
import type { UserRow } from '../models/users';
import { findSessionUser } from '../services/accounts/sessions';
import type { ServiceContext } from '../services/context';
import { assertPaidPlan } from '../services/plans/paid-plan';

/** For a route's `onRequest`, so that a refusal comes before the body is read or validated. */
type AuthenticationHook = (request: RequestWithHeaders) => Promise<void>;
type RequestWithHeaders = Pick<FastifyRequest, 'headers'>;

const usersByRequest = new WeakMap<RequestWithHeaders, UserRow>();

export function getBearerToken(request: RequestWithHeaders): string {
  const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ApiError('unauthenticated', 'The Authorization header needs a Bearer token.');
  }
  return token;
}

async function authenticateRequest(
  context: ServiceContext,
  request: RequestWithHeaders,
): Promise<void> {
  const user = await findSessionUser(context, getBearerToken(request));
  if (!user) throw new ApiError('unauthenticated', 'The session token is unknown or expired.');
  usersByRequest.set(request, user);
}

/** Admits guests, but answers 401 to a token that is not valid. */
export function allowGuest(context: ServiceContext): AuthenticationHook {
  return async (request) => {
    if (request.headers.authorization !== undefined) await authenticateRequest(context, request);
  };
}

/** Answers 401 without a valid token. */
export function requireUser(context: ServiceContext): AuthenticationHook {
  return (request) => authenticateRequest(context, request);
}

/** Answers 401 without a valid token and 402 without a paid plan. */
export function requirePaidPlan(context: ServiceContext): AuthenticationHook {
  return async (request) => {
    await authenticateRequest(context, request);
    assertPaidPlan(getUser(request), context.getNow());
  };
}

/** Returns the user that `allowGuest` admitted, or null for a guest. */
export function findUser(request: RequestWithHeaders): UserRow | null {
  return usersByRequest.get(request) ?? null;
}

export function getUser(request: RequestWithHeaders): UserRow {
  const user = findUser(request);
  if (!user) throw new Error('getUser needs the requireUser or requirePaidPlan hook on its route.');
  return user;
}
