const isLoopback = ['localhost', '127.0.0.1', '[::1]'].includes(window.location.hostname);

/** Local mode answers only on loopback, and there each tab is its own person. Elsewhere tabs share one sign-in. */
export function browserStorage(): Storage {
  return isLoopback ? window.sessionStorage : window.localStorage;
}
