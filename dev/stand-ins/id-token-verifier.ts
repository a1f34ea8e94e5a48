import type { IdTokenVerifier } from '@tabelou/server/services/accounts/id-token-verifier';

const NAMED_TOKEN_PATTERN = /^dev:.{1,80}$/;
const FIXED_AUTH_ID = 'dev';

/** Maps `dev:<name>` to that name's own user and any other token to one fixed user. */
export const devIdTokenVerifier: IdTokenVerifier = {
  async verifyIdToken(idToken) {
    return { authId: NAMED_TOKEN_PATTERN.test(idToken) ? idToken : FIXED_AUTH_ID, name: null };
  },
};
