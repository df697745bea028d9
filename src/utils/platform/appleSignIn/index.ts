import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { errorCode } from '../errorCode';
import { reportError } from '../errorReports';
import { toResult } from './toResult';
import type { AppleSignIn } from './types';

const signInWithSheet: AppleSignIn['signIn'] = async nonce => {
  const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    // Apple leaves the name out unless it is asked for first.
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonce,
  });
  return toResult(identityToken, authorizationCode, [fullName?.givenName, fullName?.familyName]);
};

const signInWithWebView: AppleSignIn['signIn'] = async (nonce, { servicesId, redirectUri }) => {
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce,
  });
  const { id_token, code, user } = await appleAuthAndroid.signIn();
  return toResult(id_token, code, [user?.name?.firstName, user?.name?.lastName]);
};

function isCancel(error: unknown): boolean {
  if (Platform.OS === 'ios') return errorCode(error) === appleAuth.Error.CANCELED;
  // The Android module puts its code in the message.
  return error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export const appleSignIn: AppleSignIn = {
  prepare() {},

  async signIn(nonce, apple) {
    try {
      return await (Platform.OS === 'ios' ? signInWithSheet : signInWithWebView)(nonce, apple);
    } catch (error) {
      if (isCancel(error)) return { kind: 'cancelled' };
      reportError(error);
      return { kind: 'failed' };
    }
  },
};
