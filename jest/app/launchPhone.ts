import { network, usualRoutes, type Handler } from './network';

import type { Me } from '../../domain/wire/accounts';
import type { Poll } from '../../domain/wire/polls';
import { startPhone, type Phone } from '../phone';
import { aMember } from './samples';

interface Launch {
  os?: 'ios' | 'android';
  /** Null is signed out. */
  me?: Me | null;
  polls?: Poll[];
  routes?: Record<string, Handler>;
  /** The link that started the app. */
  url?: string;
  /** An earlier launch's phone, for a restart. Its keychain then decides who is signed in. */
  sameAs?: Phone;
  /** Runs before the app's first line. */
  prepare?: (phone: Phone) => void;
}

let kill = async () => {};
beforeEach(() => jest.useFakeTimers());
afterEach(() => kill());

/**
 * Starts the whole app in a new process, as it were: from `index.js`, with every module loaded afresh. That takes a
 * second or two, so use `launchApp` unless the test is about starting, the platform or Firebase.
 */
export async function launchPhone({ os, me = aMember(), polls = [], routes, url, sameAs, prepare }: Launch = {}) {
  await kill();
  const keep = sameAs && { RNAsyncStorage: sameAs.RNAsyncStorage, RNKeychainManager: sameAs.RNKeychainManager };
  const phone = startPhone({ os, hasFirebase: true, keep });
  network.requests = [];
  network.routes = { ...usualRoutes(me, polls), 'PUT /me/push-token': () => ({}), ...routes };

  const native = require('react-native') as typeof import('react-native');
  const { act, cleanup, render, userEvent } =
    require('@testing-library/react-native/pure') as typeof import('@testing-library/react-native');
  const appState = listenersOf(native.AppState);
  const links = listenersOf(native.Linking);
  const backButton = listenersOf(native.BackHandler);
  jest.spyOn(native.Linking, 'getInitialURL').mockResolvedValue(url ?? null);
  jest.spyOn(native.Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(native.Linking, 'openURL').mockResolvedValue(undefined);
  const registered = jest.spyOn(native.AppRegistry, 'registerComponent').mockImplementation();
  prepare?.(phone);
  if (me && !sameAs) {
    await require('../../src/utils/platform/sessionVault').sessionVault.save({ userId: me.id, sessionToken: 'token' });
  }

  require('../../index');
  const screen = await render(require('react').createElement(registered.mock.lastCall![1]()));
  const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
  async function happen<T>(event: () => T): Promise<T> {
    const result = await act(event);
    await wait(1000);
    return result;
  }
  kill = async () => {
    kill = async () => {};
    await cleanup();
    jest.clearAllTimers();
    // A screen that throws is replaced by an apology, which a test could pass without noticing.
    expect(phone.NativeRNFBTurboCrashlytics.recordErrorPromise.mock.calls.map(([error]) => error)).toEqual([]);
  };
  await wait();
  await happen(() => network.socket.receive('connect'));

  return {
    phone,
    native,
    screen,
    wait,
    happen,
    async press(name: string | RegExp, role = 'button') {
      await userEvent.press(screen.getByRole(role, { name }));
      await wait();
    },
    shows: (words: string | RegExp) => screen.queryAllByText(words).length > 0,
    moveTo: (state: 'active' | 'background') => happen(() => appState.forEach(tell => tell(state))),
    openLink: (link: string) => happen(() => links.forEach(tell => tell({ url: link }))),
    /** False when no part of the app takes it, and Android leaves the app. */
    pressBack: () => happen(() => [...backButton].reverse().some(tell => tell())),
  };
}

/** React Native's own mocks never call or drop a listener. */
function listenersOf(emitter: { addEventListener: any }) {
  const listeners: ((event?: unknown) => unknown)[] = [];
  emitter.addEventListener = (_name: string, listener: (typeof listeners)[number]) => {
    listeners.push(listener);
    return { remove: () => void (listeners.includes(listener) && listeners.splice(listeners.indexOf(listener), 1)) };
  };
  return listeners;
}
