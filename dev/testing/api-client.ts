import { randomUUID } from 'node:crypto';
import type { PaidPlan, SignInResponse, UpdateProfileRequest, User } from '@tabelou/contract';
import { grantPlan } from '@tabelou/server/services/plans/subscriptions';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { SAO_PAULO_CITY_ID } from './insert-rows';
import type { TestApp } from './test-app';

type SendRequest = (url: string, payload?: object) => Promise<LightMyRequestResponse>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>;

export interface UserClient extends ApiClient {
  token: string;
  user: User;
}

interface SignInOptions {
  /** The same name signs in to the same account. The default is a new account. */
  name?: string;
  plan?: PaidPlan;
  profile?: UpdateProfileRequest;
}

/** Without a token the client is a guest. A payload is sent as JSON, or as multipart if it is `FormData`. */
export function createApiClient({ app }: Pick<TestApp, 'app'>, token?: string): ApiClient {
  const headers = token === undefined ? {} : { authorization: `Bearer ${token}` };
  function createSender(method: InjectOptions['method']): SendRequest {
    return (url, payload) => app.inject({ method, url, payload, headers });
  }
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Returns the JSON body of a successful response and throws for any other. */
export async function readBody<Body>(request: Promise<LightMyRequestResponse>): Promise<Body> {
  const response = await request;
  if (response.statusCode >= 300) throw new Error(`HTTP ${response.statusCode}: ${response.body}`);
  return response.json();
}

/** Signs in and onboards a seller in São Paulo. The app needs `devIdTokenVerifier`. */
export async function signInUser(
  testApp: Pick<TestApp, 'app' | 'context'>,
  { name = randomUUID(), plan, profile }: SignInOptions = {},
): Promise<UserClient> {
  const { token } = await readBody<SignInResponse>(
    createApiClient(testApp).post('/auth/google', { idToken: `dev:${name}` }),
  );
  const client = createApiClient(testApp, token);
  const defaults = { displayName: 'Ana Souza', role: 'seller', cityId: SAO_PAULO_CITY_ID };
  const user = await readBody<User>(client.patch('/me', { ...defaults, ...profile }));
  return { ...client, token, user: plan ? await grantPlan(testApp.context, user.id, plan) : user };
}
