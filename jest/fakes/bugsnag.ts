/** Untyped, because Bugsnag's spec imports paths that this React Native no longer publishes types for. */
export function fakeBugsnag() {
  return {
    // As the native projects start it.
    configure: jest.fn(() => ({
      apiKey: '0123456789abcdef0123456789abcdef',
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
    })),
    getPayloadInfo: jest.fn(() => ({ app: {}, device: {}, threads: [], breadcrumbs: [] })),
    dispatch: jest.fn(),
    leaveBreadcrumb: jest.fn(),
    updateUser: jest.fn(),
  };
}
