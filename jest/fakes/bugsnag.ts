import type { Spec } from '../../node_modules/@bugsnag/react-native/src/NativeBugsnag';
import { emitter, fake } from './fake';

export function fakeBugsnag() {
  return {
    ...emitter,
    ...fake<Spec>()({
      // As AppDelegate.swift and MainApplication.kt start it, apart from the breadcrumbs, which JavaScript drops too.
      configure: () => ({
        apiKey: '0123456789abcdef0123456789abcdef',
        autoDetectErrors: false,
        autoTrackSessions: false,
      }),
      getPayloadInfoAsync: async () => ({ app: {}, device: {}, threads: [], breadcrumbs: [] }),
      dispatchAsync: async () => true,
      leaveBreadcrumb() {},
      updateUser() {},
    }),
  };
}
