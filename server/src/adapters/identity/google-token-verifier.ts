import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { HttpsClient } from '../../core/https-client';
import type { IdTokenVerifier } from '../../services/accounts/id-token-verifier';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEYS_REQUEST_OPTIONS = { timeoutMs: 5000, maxBytes: 100_000 };
const CLOCK_TOLERANCE_SECONDS = 30;

interface GoogleTokenVerifierOptions {
  httpsClient: HttpsClient;
  /** The accepted audiences. */
  clientIds: string[];
  keysUrl?: string;
}

export function createGoogleTokenVerifier({
  httpsClient,
  clientIds,
  keysUrl = GOOGLE_KEYS_URL,
}: GoogleTokenVerifierOptions): IdTokenVerifier {
  const keySet = createRemoteJWKSet(new URL(keysUrl), {
    [customFetch]: async (url) => {
      const { status, body } = await httpsClient.get(url, KEYS_REQUEST_OPTIONS);
      return new Response(body.toString(), { status });
    },
  });

  // jose reports an unusable key set with the error classes of an invalid token.
  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      const isTokenFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenFault ? error : new Error(`Cannot load ${keysUrl}.`, { cause: error });
    });

  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify<{ sub: string; name?: string }>(idToken, getKey, {
          algorithms: ['RS256'],
          issuer: GOOGLE_ISSUERS,
          audience: clientIds,
          requiredClaims: ['sub', 'exp'],
          clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        return { authId: payload.sub, name: payload.name ?? null };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
