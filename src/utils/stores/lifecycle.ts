/*
 * How a store joins the app's life from its own file, by a call at the top level of its module.
 * `startApp` runs what is registered here, so each such store must be listed in `everyStore.ts`.
 */

export type Stop = () => void;

/** How a sign-in ended. Only `expired` was neither chosen nor deserved, so only then is unsent work kept. */
export type Ending = 'signedOut' | 'deleted' | 'expired' | 'banned';

export const lifecycle = {
  signIns: [] as ((userId: string) => void)[],
  signOuts: [] as ((ending: Ending) => void)[],
  memberServices: [] as (() => Stop | Stop[])[],
};

/** Runs once for each sign-in, new or remembered, after the device's copy has been restored. */
export function onSignIn(begin: (userId: string) => void): void {
  lifecycle.signIns.push(begin);
}

/** Empties a store when its user's sign-in ends. */
export function onSignOut(empty: (ending: Ending) => void): void {
  lifecycle.signOuts.push(empty);
}

/** Runs while `App` is mounted for a user who has finished setup. `start` returns what stops it. */
export function whileMember(start: () => Stop | Stop[]): void {
  lifecycle.memberServices.push(start);
}
