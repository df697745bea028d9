import { SECOND, type Clock } from '../core/clock';
import { Refusal } from '../core/refusal';

/** A restart or a lost packet is over sooner than this, and wakes nobody. */
const FAILURES = 3;
const LASTING = 30 * SECOND;

/** Tells the operator, once, when a service keeps failing, and again when it works. Each process has its own. */
export interface ServiceWatch {
  note(service: string, worked: boolean): void;
  /** The same client, with the outcome of each of its calls noted under the name given for it. */
  over<Client extends object>(client: Client, services: Record<keyof Client, string>): Client;
}

export function createServiceWatch(clock: Clock, tell: (sentence: string) => void): ServiceWatch {
  const streaks = new Map<string, { since: Date; failures: number; isTold: boolean }>();

  function note(service: string, worked: boolean): void {
    const streak = streaks.get(service);
    if (worked) {
      streaks.delete(service);
      if (streak?.isTold) tell(`${service} works again.`);
      return;
    }
    const now = clock.now();
    if (!streak) return void streaks.set(service, { since: now, failures: 1, isTold: false });
    if (++streak.failures < FAILURES || streak.isTold || now.getTime() - streak.since.getTime() < LASTING) return;
    streak.isTold = true;
    const since = streak.since.toISOString().slice(0, 16).replace('T', ' ');
    tell(`${service} keeps failing, since ${since} UTC. The server's log says why.`);
  }

  async function noted<T>(service: string, call: Promise<T>): Promise<T> {
    try {
      const result = await call;
      note(service, true);
      return result;
    } catch (error) {
      // A forged token or a missing photo says nothing of the service, and anyone can send one.
      if (!(error instanceof Refusal) || error.code === 'unavailable') note(service, false);
      throw error;
    }
  }

  return {
    note,
    over: (client, services) =>
      Object.fromEntries(
        Object.entries(client).map(([name, call]) => [
          name,
          (...given: unknown[]) => noted(services[name as keyof typeof client], call(...given)),
        ]),
      ) as typeof client,
  };
}
