import {
  pushTokenRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
  updateProfileRequestSchema,
  userSchema,
} from '@tabelou/contract';
import { getBearerToken, getUser, requireUser } from '../middleware/authentication';
import { deleteAccount, setPushToken, updateProfile } from '../services/accounts/profile';
import { signIn, signOut } from '../services/accounts/sessions';
import { toUser } from '../services/accounts/users';
import { NO_CONTENT_RESPONSE } from './no-content';
import type { Router } from './router';

export const accountsRouter: Router = async (app, { context }) => {
  const onRequest = requireUser(context);

  app.post(
    '/auth/google',
    {
      schema: {
        summary: 'Exchange a Google ID token for a session token',
        body: signInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    (request) => signIn(context, request.body.idToken),
  );

  app.post(
    '/auth/sign-out',
    {
      onRequest,
      schema: {
        summary: 'Revoke this session and clear the push token',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await signOut(context, getUser(request).id, getBearerToken(request));
      return reply.status(204).send();
    },
  );

  app.get(
    '/me',
    { onRequest, schema: { summary: 'Read the own account', response: { 200: userSchema } } },
    async (request) => toUser(context, getUser(request)),
  );

  app.patch(
    '/me',
    {
      onRequest,
      schema: {
        summary: 'Complete onboarding or edit the profile',
        body: updateProfileRequestSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateProfile(context, getUser(request), request.body),
  );

  app.delete(
    '/me',
    {
      onRequest,
      schema: {
        summary: 'Delete the account with all its data and photo files',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteAccount(context, getUser(request).id);
      return reply.status(204).send();
    },
  );

  app.put(
    '/me/push-token',
    {
      onRequest,
      schema: {
        summary: 'Set or clear the device that receives alerts',
        body: pushTokenRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await setPushToken(context, getUser(request).id, request.body.pushToken);
      return reply.status(204).send();
    },
  );
};
