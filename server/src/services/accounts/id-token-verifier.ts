export interface Identity {
  /** The account's permanent id at the identity provider. */
  authId: string;
  /** Prefills the display name at onboarding. */
  name: string | null;
}

export interface IdTokenVerifier {
  /** Returns null for a token that is not valid, and throws when validity cannot be checked. */
  verifyIdToken(idToken: string): Promise<Identity | null>;
}
