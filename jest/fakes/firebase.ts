import type { Spec as AppSpec } from '../../node_modules/@react-native-firebase/app/specs/NativeRNFBTurboApp';
import type { Spec as CrashlyticsSpec } from '../../node_modules/@react-native-firebase/crashlytics/specs/NativeRNFBTurboCrashlytics';
import type { Spec as MessagingSpec } from '../../node_modules/@react-native-firebase/messaging/specs/NativeRNFBTurboMessaging';
import { emitter, fake } from './fake';

const DEFAULT_APP = {
  appConfig: { name: '[DEFAULT]' },
  options: { apiKey: 'key', appId: 'app', projectId: 'quick-poll', messagingSenderId: '1234' },
};

export function fakeFirebaseApp(isConfigured: boolean) {
  return fake<AppSpec>()({
    ...emitter,
    getConstants: () => ({ NATIVE_FIREBASE_APPS: isConfigured ? [DEFAULT_APP] : [], FIREBASE_RAW_JSON: '{}' }),
    eventsNotifyReady() {},
    eventsAddListener() {},
    eventsRemoveListener() {},
  });
}

export function fakeMessaging() {
  return fake<MessagingSpec>()({
    getToken: async () => 'fcm-token',
    deleteToken: async () => {},
    getInitialNotification: async () => null,
    signalBackgroundMessageHandlerSet() {},
    completeNotificationProcessing() {},
  });
}

export function fakeCrashlytics() {
  return fake<CrashlyticsSpec>()({
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    recordErrorPromise: async () => {},
    logPromise: async () => {},
    setAttribute: async () => {},
    setUserId: async () => {},
  });
}
