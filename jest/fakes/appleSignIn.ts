import type { appleAuth, AppleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { emitter, fake } from './fake';

export function fakeAppleSheet() {
  return {
    ...emitter,
    ...fake<typeof appleAuth>()({
      isSupported: true,
      performRequest: async () => ({
        identityToken: 'identity-token',
        authorizationCode: 'code',
        fullName: {
          givenName: 'Sam',
          familyName: 'Lee',
          middleName: null,
          namePrefix: null,
          nameSuffix: null,
          nickname: null,
        },
        nonce: 'nonce',
        user: '001.apple',
        email: null,
        state: null,
        realUserStatus: 2,
        authorizedScopes: [],
      }),
    }),
  };
}

export function fakeAppleWebView() {
  return {
    E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
    Scope: { ALL: 'ALL' },
    ResponseType: { ALL: 'ALL' },
    ...fake<AppleAuthAndroid>()({
      isSupported: true,
      configure() {},
      signIn: async () => ({
        id_token: 'identity-token',
        code: 'code',
        state: 'state',
        user: { name: { firstName: 'Sam', lastName: 'Lee' } },
      }),
    }),
  };
}
