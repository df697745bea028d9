import type { Spec } from '../../node_modules/@bugsnag/react-native/src/NativeBugsnag';
import { fake } from './fake';

export function fakeBugsnag() {
  return fake<Spec>()({
    // As the native projects start it.
    configure: () => ({
      apiKey: '0123456789abcdef0123456789abcdef',
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
    }),
    getPayloadInfo: () => ({ app: {}, device: {}, threads: [], breadcrumbs: [] }),
    dispatch: () => true,
    leaveBreadcrumb() {},
    updateUser() {},
  });
}
