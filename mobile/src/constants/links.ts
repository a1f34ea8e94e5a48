export const SIGN_IN_REDIRECT_PATH = 'oauthredirect';
