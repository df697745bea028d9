import { network, type Handler } from './network';

import type { Me } from '../../domain/wire/accounts';
import type { Poll } from '../../domain/wire/polls';
import { startPhone, type Phone } from '../phone';
import { aMember } from './samples';

/** What a slow or broken network adds to the fake one. A handler that throws is a dropped connection. */
export const wire = { serverAhead: 0, headers: [] as Record<string, string>[] };

globalThis.XMLHttpRequest = class extends (XMLHttpRequest as any) {
  private readonly headers: Record<string, string> = {};

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  getResponseHeader() {
    return String(Date.now() + wire.serverAhead);
  }

  send(body: unknown) {
    wire.headers.push(this.headers);
    const timer = setTimeout(this.ontimeout, this.timeout);
    super
      .send(body)
      .catch(this.onerror)
      .finally(() => clearTimeout(timer));
  }
} as any;

export const never = () => new Promise(() => {});
export const dropped = () => Promise.reject(new Error('dropped'));
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A route that answers only when the test says so, oldest request first unless told otherwise. */
export function held() {
  const waiting: ((answer: unknown) => void)[] = [];
  return {
    handler: () => new Promise(resolve => waiting.push(resolve)),
    async answer(json: unknown, index = 0) {
      waiting.splice(index, 1)[0]!(json);
      await pass();
    },
  };
}

function loadStores() {
  const from = (name: string) => require(`../../src/utils/stores/${name}`);
  const names = `../api/clock connection destinations draft earnedTitle feeds friends live notices polls pushes quickPick
    safety session signIn startApp subscription vote`;
  return Object.assign({}, ...names.split(/\s+/).map(from));
}

interface Launch {
  me?: Me;
  polls?: Poll[];
  routes?: Record<string, Handler>;
  hasFirebase?: boolean;
  /** An earlier launch's phone, for a restart. */
  sameAs?: Phone;
  prepare?: (phone: Phone) => void;
}

let stop = () => {};
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stop();
  jest.clearAllTimers();
  wire.serverAhead = 0;
});

/** Starts every store afresh, signed in and connected, without any screen. */
export async function launchStores({ me = aMember(), polls = [], routes, hasFirebase, sameAs, prepare }: Launch = {}) {
  stop();
  const keep = sameAs && { RNAsyncStorage: sameAs.RNAsyncStorage, RNKeychainManager: sameAs.RNKeychainManager };
  const phone = startPhone({ hasFirebase, keep });
  prepare?.(phone);
  network.requests = [];
  wire.headers = [];
  network.routes = {
    'GET /config': () => ({ mode: 'production', publicUrl: 'https://quickpoll.example', apple: {}, bugsnag: null }),
    'GET /me': () => me,
    'PATCH /me': ({ body }) => (me = { ...me, ...body }),
    'GET /feed': () => ({ daily: null, polls, nextCursor: null }),
    'GET /polls/:id': ({ params }) => polls.find(({ id }) => id === params[0]) ?? refusal('not_found'),
    ...routes,
  };
  const { sessionVault } = require('../../src/utils/platform/sessionVault');
  if (!sameAs) await sessionVault.save({ userId: me.id, sessionToken: 'token' });
  const stores = loadStores();
  stop = stores.startApp();
  await pass();
  network.socket.receive('connect');
  void stores.feeds.current.load();
  await pass();
  return { ...stores, phone };
}

export const refusal = (error: string, more = {}) => ({ error, message: `Refused: ${error}.`, ...more });
