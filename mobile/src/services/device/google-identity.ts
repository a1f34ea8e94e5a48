import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SIGN_IN_REDIRECT_PATH } from '@/constants/links';
import type { Identity } from '../app-services';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The authorization code flow with PKCE, in the system browser. Native clients have no secret. */
export const googleIdentity: Identity = {
  async requestIdToken() {
    const [clientId, applicationId] =
      Platform.OS === 'ios'
        ? [
            process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
            Constants.expoConfig?.ios?.bundleIdentifier,
          ]
        : [
            process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
            Constants.expoConfig?.android?.package,
          ];
    if (!clientId) throw new Error(`The build has no Google client id for ${Platform.OS}.`);
    const redirectUri = `${applicationId}:/${SIGN_IN_REDIRECT_PATH}`;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'profile'],
      prompt: Prompt.SelectAccount,
      usePKCE: true,
    });
    const result = await request.promptAsync(GOOGLE_ENDPOINTS);
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new Error(`Google authorization failed with ${result.error?.code}.`);
    }
    if (result.type !== 'success') return null;
    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      GOOGLE_ENDPOINTS,
    );
    if (!idToken) throw new Error("Google's token response has no id_token.");
    return idToken;
  },
};
