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
  /** For work that mostly waits on an outside service: how many pieces may be under way at once. */
  atOnce?: number;
  /** When the first of its rows is or was due, or null if it has none. */
  oldestDue?(): Promise<Date | null>;
}

export interface Jobs {
  start(): void;
  /** Resolves once no job has anything due. */
  drain(): Promise<void>;
  oldestDue(): Promise<{ job: string; dueAt: Date | null }[]>;
  stop(): Promise<void>;
}

export type OnFault = (error: unknown, during: string) => void;

const IDLE_MS = 250;
/** A piece that took seconds was waiting, for a lock perhaps, and used nothing that others wanted. */
const LONGEST_REST_MS = SECOND / 2;

/** Each job has its own loops, so a slow one delays no other. */
export function createJobs(jobs: Job[], onFault: OnFault): Jobs {
  const stopping = new AbortController();
  const rest = (ms: number): Promise<void> => sleep(ms, undefined, { signal: stopping.signal }).catch(() => {});
  let piecesDone = 0;

  const workers = jobs.flatMap(job => {
    let underWay = 0;
    let failing = false;
    let reportedAt = 0;

    async function attempt(): Promise<boolean> {
      if (stopping.signal.aborted) return false;
      underWay++;
      try {
        const worked = await job.run();
        failing = false;
        if (worked) piecesDone++;
        return worked;
      } catch (error) {
        // Not on every try, yet not only once: a bug can follow an outage with no success in between.
        if (!failing || performance.now() - reportedAt > MINUTE) {
          reportedAt = performance.now();
          onFault(error, job.name);
        }
        failing = true;
        return false;
      } finally {
        underWay--;
      }
    }

    return Array.from({ length: job.atOnce ?? 1 }, (_, rank) => {
      const inTurn = pLimit(1);
      const step = (): Promise<boolean> => inTurn(attempt);

      async function loop(): Promise<void> {
        for (let worked = false; !stopping.signal.aborted;) {
          const began = performance.now();
          // Only a job's first loop looks for work. The others join in while there is some.
          worked = (rank === 0 || worked || underWay > 0) && (await step());
          if (worked) await rest(Math.min((performance.now() - began) * (job.restPerWork ?? 0), LONGEST_REST_MS));
          else await rest(failing ? SECOND : (job.idleMs ?? IDLE_MS));
        }
      }

      /** Asking a job's first loop finds all its work. The others need only finish what they hold. */
      const drainStep = rank === 0 ? step : (): Promise<boolean> => inTurn(() => false);

      return { step, drainStep, loop };
    });
  });
  setMaxListeners(workers.length, stopping.signal);

  return {
    start: () => workers.forEach(worker => void worker.loop()),
    async drain() {
      // A piece that a loop did meanwhile may have made work for a job that was already asked.
      for (let before = -1; before !== piecesDone;) {
        before = piecesDone;
        for (const worker of workers) while (await worker.drainStep());
      }
    },
    oldestDue: () =>
      Promise.all(
        jobs.filter(job => job.oldestDue).map(async job => ({ job: job.name, dueAt: await job.oldestDue!() })),
      ),
    async stop() {
      stopping.abort();
      await Promise.all(workers.map(worker => worker.step()));
    },
  };
}
