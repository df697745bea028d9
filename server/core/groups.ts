import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_GROUP = 256;
const TOO_FEW_TO_SPLIT = 16;

export interface Groups<Item> {
  add(item: Item): void;
  waiting(): number;
  /** Takes out all that has not yet been handed to `work`. */
  clear(): Item[];
}

/**
 * Hands items to `work` a group at a time: those that arrive during one group make up the next, and a lone one
 * goes at once. No group holds two items with the same key. `work` must not reject.
 *
 * With `mostAtOnce` above one, a crowd that is as large as the last group does not wait for that group to end.
 */
export function inGroups<Item>(
  keyOf: (item: Item) => unknown,
  work: (group: Item[]) => Promise<void>,
  { mostAtOnce = 1 } = {},
): Groups<Item> {
  let queue: Item[] = [];
  let workers = 0;
  let lastSize = 0;

  function takeGroup(): Item[] {
    // Two even groups take turns best: this process answers one while the database works on the other.
    // Uneven ones store 8 to 11% fewer votes, which would put them over 10% behind 1.0.0's.
    const half = Math.ceil((queue.length + lastSize) / 2);
    const size = Math.min(LARGEST_GROUP, Math.max(TOO_FEW_TO_SPLIT, half));
    const group = new Map<unknown, Item>();
    const later: Item[] = [];
    for (const item of queue) {
      if (group.size === size || group.has(keyOf(item))) later.push(item);
      else group.set(keyOf(item), item);
    }
    queue = later;
    lastSize = group.size;
    return [...group.values()];
  }

  function isDueBeside(otherWorkers: number): boolean {
    const fewest = otherWorkers === 0 ? 1 : Math.max(TOO_FEW_TO_SPLIT, lastSize);
    return otherWorkers < mostAtOnce && queue.length >= fewest;
  }

  async function workThroughAll(): Promise<void> {
    workers++;
    // Lets the other requests that were read in this turn of the event loop join the first group.
    await nextTurn();
    while (isDueBeside(workers - 1)) await work(takeGroup());
    workers--;
  }

  return {
    add(item) {
      queue.push(item);
      if (isDueBeside(workers)) void workThroughAll();
    },
    waiting: () => queue.length,
    clear: () => queue.splice(0),
  };
}

export interface SharedLookUp<Question, Answer> {
  ask(question: Question): Promise<Answer>;
  waiting(): number;
}

/**
 * Lets requests that arrive together share one query, since sending a query costs this process more than a look-up by
 * key costs the database. `lookUp` answers in the order asked. It always starts after the question was put.
 */
export function sharedLookUp<Question, Answer>(
  lookUp: (questions: Question[]) => Promise<Answer[]>,
): SharedLookUp<Question, Answer> {
  interface Asking {
    question: Question;
    resolve(answer: Answer): void;
    reject(error: unknown): void;
  }
  const groups: Groups<Asking> = inGroups(
    asking => asking,
    async group => {
      try {
        const answers = await lookUp(group.map(asking => asking.question));
        group.forEach((asking, place) => asking.resolve(answers[place] as Answer));
      } catch (error) {
        // In an outage all who wait are told at once, not one time-out apart.
        for (const asking of [...group, ...groups.clear()]) asking.reject(error);
      }
    },
  );
  return {
    ask: question => new Promise((resolve, reject) => groups.add({ question, resolve, reject })),
    waiting: groups.waiting,
  };
}
