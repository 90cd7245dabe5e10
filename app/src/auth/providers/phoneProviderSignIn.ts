import { authorize } from 'react-native-app-auth';
import type { ProviderSignIn } from './providerSignIn';

// AppAuth has no code of its own for a closed browser: Android says so in words, and iOS by number.
const CANCELLED = /cancel|org\.openid\.appauth\.general\D*-3\b/i;

export const phoneProviderSignIn: ProviderSignIn = {
  platform: 'phone',
  async authorize(attempt) {
    const { ticket, nonce, authorizationEndpoint, tokenEndpoint, clientId, redirectUrl, scopes } =
      attempt;
    try {
      const { authorizationCode, codeVerifier = '' } = await authorize({
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        clientId,
        redirectUrl,
        scopes,
        additionalParameters: { nonce },
        skipCodeExchange: true,
      });
      return { ticket, providerToken: authorizationCode, codeVerifier };
    } catch (error) {
      const { code, message } = error as Error & { code?: string };
      if (code === 'access_denied' || CANCELLED.test(message)) return null;
      throw error;
    }
  },
};
