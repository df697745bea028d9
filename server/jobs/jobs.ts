import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { MINUTE, SECOND } from '../core/clock';

/** Due work that is found from rows, so it survives restarts and can be shared by several processes. */
export interface Job {
  name: string;
  /** Does one small piece of the work that is due, and says whether there was any. */
  run(): Promise<boolean>;
  /** How long to wait after finding nothing to do. */
  idleMs?: number;
  /** For work that competes with votes: after each piece it rests this many times as long as the piece took. */
  restPerWork?: number;
}

export interface Jobs {
  start(): void;
  /** Resolves once no job has anything due. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

export type OnFault = (error: unknown, during: string) => void;

const IDLE_MS = 250;

/** Each job has its own loop, so a slow one delays no other. */
export function createJobs(jobs: Job[], onFault: OnFault): Jobs {
  const stopping = new AbortController();
  setMaxListeners(jobs.length, stopping.signal);
  const rest = (ms: number): Promise<void> => sleep(ms, undefined, { signal: stopping.signal }).catch(() => {});

  const workers = jobs.map(job => {
    const inTurn = pLimit(1);
    let failing = false;
    let reportedAt = 0;

    async function attempt(): Promise<boolean> {
      if (stopping.signal.aborted) return false;
      try {
        const worked = await job.run();
        failing = false;
        return worked;
      } catch (error) {
        // Not on every try, yet not only once: a bug can follow an outage with no success in between.
        if (!failing || performance.now() - reportedAt > MINUTE) {
          reportedAt = performance.now();
          onFault(error, job.name);
        }
        failing = true;
        return false;
      }
    }

    const step = (): Promise<boolean> => inTurn(attempt);

    async function loop(): Promise<void> {
      while (!stopping.signal.aborted) {
        const began = performance.now();
        if (await step()) await rest((performance.now() - began) * (job.restPerWork ?? 0));
        else await rest(failing ? SECOND : (job.idleMs ?? IDLE_MS));
      }
    }

    return { step, loop };
  });

  return {
    start: () => workers.forEach(worker => void worker.loop()),
    async drain() {
      for (let busy = true; busy;) {
        busy = false;
        for (const worker of workers) while (await worker.step()) busy = true;
      }
    },
    async stop() {
      stopping.abort();
      await Promise.all(workers.map(worker => worker.step()));
    },
  };
}
