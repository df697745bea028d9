import { WATCHES_PER_SOCKET } from '../../../domain/limits';
import type { Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { readChanges, readPermitted, type PollState } from './queries';
import type { LiveServer, LiveSocket } from './types';

interface Watch {
  socket: LiveSocket;
  pollId: string;
}

/** Who watches which poll in this process. A poll's watchers are the Socket.IO room named by its id. */
export interface Watches {
  watch(socket: LiveSocket, pollId: string): void;
  unwatch(socket: LiveSocket, pollId: string): void;
  /** Answers new watches. Neither this nor `publishChanges` may overlap the other: that keeps counts in order. */
  answerNew(): Promise<void>;
  /** Emits once for each poll that changed. `beforeEmit` runs after the changes have been read. */
  publishChanges(beforeEmit: () => Promise<void>): Promise<void>;
}

function tell(
  audience: Pick<LiveSocket, 'emit'>,
  { pollId, status, votesA, votesB, version, winner }: PollState,
): void {
  if (status === null || status === 'deleted') return void audience.emit('poll:removed', { pollId });
  audience.emit('poll:counts', { pollId, votesA, votesB, version });
  if (winner) audience.emit('poll:closed', { pollId, winner });
}

export function createWatches(io: LiveServer, db: Db, clock: Clock): Watches {
  const { adapter, sockets } = io.sockets;
  const published = new Map<string, PollState>();
  const asked = new Map<LiveSocket, Set<string>>();
  adapter.on('delete-room', (pollId: string) => published.delete(pollId));

  async function permitted(watches: Watch[]): Promise<Set<Watch | undefined>> {
    if (watches.length === 0) return new Set();
    const tokenHashes = watches.map(watch => watch.socket.data.tokenHash);
    const rows = await readPermitted(db, { tokenHashes, ids: watches.map(watch => watch.pollId), now: clock.now() });
    return new Set(rows.map(row => watches[row.place]));
  }

  function watchersOf(pollId: string): Watch[] {
    return [...(adapter.rooms.get(pollId) ?? [])].flatMap(id => {
      const socket = sockets.get(id);
      return socket ? [{ socket, pollId }] : [];
    });
  }

  /** Access is read after the counts, so nobody is told of a vote that was cast after they lost it. */
  async function publish(changes: PollState[]): Promise<void> {
    const doubtful = changes.filter(state => !state.isForAllWatchers).flatMap(state => watchersOf(state.pollId));
    const allowed = await permitted(doubtful);
    for (const watch of doubtful) if (!allowed.has(watch)) void watch.socket.leave(watch.pollId);

    for (const state of changes) {
      if (!published.has(state.pollId)) continue;
      published.set(state.pollId, state);
      tell(io.to(state.pollId), state);
      if (state.status === null) io.socketsLeave(state.pollId);
    }
  }

  return {
    watch(socket, pollId) {
      const waiting = asked.get(socket) ?? new Set();
      // A socket is also in a room of its own.
      if (socket.rooms.size - 1 + waiting.size >= WATCHES_PER_SOCKET && !socket.rooms.has(pollId)) return;
      asked.set(socket, waiting.add(pollId));
    },

    unwatch(socket, pollId) {
      asked.get(socket)?.delete(pollId);
      void socket.leave(pollId);
    },

    async answerNew() {
      for (const [socket, ids] of asked) if (ids.size === 0 || !socket.connected) asked.delete(socket);
      const watches = [...asked].flatMap(([socket, ids]) => [...ids].map(pollId => ({ socket, pollId })));
      if (watches.length === 0) return;

      const ids = [...new Set(watches.map(watch => watch.pollId))];
      const states = await readChanges(db, { ids, versions: ids.map(() => -1), statuses: ids.map(() => '') });
      // Present watchers hear of a close before the new ones join, or those would hear of it twice.
      await publish(
        states.filter(({ pollId, status }) => published.has(pollId) && published.get(pollId)?.status !== status),
      );
      const allowed = await permitted(watches);

      const stateOf = new Map(states.map(state => [state.pollId, state]));
      for (const watch of watches) {
        const { socket, pollId } = watch;
        const state = stateOf.get(pollId);
        if (!asked.get(socket)?.delete(pollId) || !socket.connected || !state || !allowed.has(watch)) continue;
        void socket.join(pollId);
        if (!published.has(pollId)) published.set(pollId, state);
        tell(socket, state);
      }
    },

    async publishChanges(beforeEmit) {
      const known = [...published.values()];
      const changes =
        known.length === 0
          ? []
          : await readChanges(db, {
              ids: known.map(state => state.pollId),
              versions: known.map(state => state.version),
              statuses: known.map(state => state.status ?? ''),
            });
      await beforeEmit();
      await publish(changes);
    },
  };
}
