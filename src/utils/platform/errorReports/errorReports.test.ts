import { settle, startPhone } from '../../../../jest/phone';

const globals = globalThis as any;
const privateError = () => new TypeError('No match for ana@example.com');

function start({ hasKeys }: { hasKeys: boolean }) {
  const phone = startPhone({ hasFirebase: hasKeys });
  jest.doMock('../../../../app.json', () => ({ bugsnagApiKey: hasKeys ? 'key' : '' }));
  const crash = jest.fn();
  const trackRejections = jest.fn();
  ErrorUtils.setGlobalHandler(crash);
  globals.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
  globals.RN$Bridgeless = true;
  const adapter = require('.') as typeof import('.');
  globals.__DEV__ = false;
  adapter.errorReports.start();
  return {
    ...adapter,
    crash,
    trackRejections,
    bugsnag: phone.BugsnagReactNative,
    crashlytics: phone.NativeRNFBTurboCrashlytics,
  };
}

beforeEach(() => jest.spyOn(console, 'debug').mockImplementation());
afterEach(() => (globals.__DEV__ = true));

test('without keys nothing is sent, and a crash is still a crash', async () => {
  const { errorReports, reportError, bugsnag, crashlytics, crash } = start({ hasKeys: false });
  errorReports.setUser('user-1');
  reportError(privateError());
  ErrorUtils.getGlobalHandler()(privateError(), true);
  await settle();

  for (const call of [bugsnag.configure, bugsnag.dispatch, crashlytics.recordErrorPromise, crashlytics.setUserId]) {
    expect(call).not.toHaveBeenCalled();
  }
  expect(crash).toHaveBeenCalledWith(expect.any(Error), true);
});

test('a reported error goes to both services once, cleaned, with the user id and no breadcrumbs', async () => {
  const { errorReports, reportError, bugsnag, crashlytics } = start({ hasKeys: true });
  errorReports.setUser('user-1');
  require('@bugsnag/react-native').leaveBreadcrumb('GET /users?handle=ana');
  reportError(privateError());
  await settle();

  expect(crashlytics.setUserId).toHaveBeenCalledWith('user-1');
  expect(crashlytics.recordErrorPromise.mock.calls).toMatchObject([[{ message: 'No match for [email]' }]]);
  expect(bugsnag.dispatch.mock.calls).toMatchObject([
    [
      {
        unhandled: false,
        user: { id: 'user-1' },
        errors: [{ errorClass: 'TypeError', errorMessage: 'No match for [email]' }],
      },
    ],
  ]);
  expect(bugsnag.leaveBreadcrumb).not.toHaveBeenCalled();
  expect(JSON.stringify([bugsnag.dispatch.mock.calls, crashlytics.recordErrorPromise.mock.calls])).not.toContain(
    'ana@',
  );
});

test('an uncaught error reaches both services, and then still ends the app', async () => {
  const { bugsnag, crashlytics, crash } = start({ hasKeys: true });
  ErrorUtils.getGlobalHandler()(privateError(), true);
  await settle();

  expect(bugsnag.dispatch.mock.calls).toMatchObject([[{ unhandled: true, severity: 'error' }]]);
  expect(crashlytics.recordErrorPromise.mock.calls).toMatchObject([[{ message: 'No match for [email]' }]]);
  expect(crash.mock.calls).toMatchObject([[{ message: 'No match for [email]' }, true]]);
  expect(crash.mock.invocationCallOrder[0]).toBeGreaterThan(bugsnag.dispatch.mock.invocationCallOrder[0]);
});

test('a rejection that nobody handles is reported without a crash', async () => {
  const { bugsnag, crash, trackRejections } = start({ hasKeys: true });
  trackRejections.mock.lastCall[0].onUnhandled(1, privateError());
  await settle();

  expect(bugsnag.dispatch).toHaveBeenCalledTimes(1);
  expect(crash).not.toHaveBeenCalled();
});

test('signing out takes the user id off later reports', () => {
  const { errorReports, bugsnag, crashlytics } = start({ hasKeys: true });
  errorReports.setUser('user-1');
  errorReports.setUser(null);

  expect(crashlytics.setUserId).toHaveBeenLastCalledWith('');
  expect(bugsnag.updateUser.mock.lastCall![0]).toBeUndefined();
});
