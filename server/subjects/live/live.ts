import type { IncomingMessage, Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { z } from 'zod';
import { id } from '../../../domain/wire/common';
import type { Sessions } from '../../sessions/sessions';
import { SECOND, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { LIMITS } from '../../core/limits';
import type { OnFault } from '../../jobs/jobs';
import { admitMembers, endedSignIns } from './signIns';
import type { LiveServer, LiveSocket } from './types';
import { createWatches } from './watches';

const PUBLISH_EVERY_MS = 100;
const pollRef = z.object({ pollId: id });

interface LiveOptions {
  db: Db;
  clock: Clock;
  sessions: Sessions;
  onFault: OnFault;
  allowRequest(request: IncomingMessage): boolean;
}

function limitEvents(socket: LiveSocket): void {
  let windowEnds = 0;
  let events = 0;
  socket.onAny(() => {
    if (performance.now() > windowEnds) [windowEnds, events] = [performance.now() + SECOND, 0];
    if (++events > LIMITS.socketEventsPerSecond) socket.conn.close();
  });
}

/**
 * Live counts over Socket.IO. They are read from the database and coalesced, so a crash loses
 * no event and several processes need no broker.
 */
export function serveLive(
  server: HttpServer,
  { db, clock, sessions, onFault, allowRequest }: LiveOptions,
): { close(): Promise<void> } {
  const io: LiveServer = new Server(server, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    connectTimeout: 10 * SECOND,
    allowRequest: (request, decide) => decide(null, !closed && allowRequest(request)),
  });
  admitMembers(io, sessions);
  const watches = createWatches(io, db, clock);
  const disconnectEnded = endedSignIns(io, db, clock);

  let closed = false;
  let failing = false;
  let hasNewWatches = false;
  let wake = (): void => {};

  io.on('connection', socket => {
    limitEvents(socket);
    for (const act of ['watch', 'unwatch'] as const) {
      socket.on(`poll:${act}`, (sent: unknown) => {
        const poll = pollRef.safeParse(sent);
        if (!poll.success) return;
        watches[act](socket, poll.data.pollId);
        hasNewWatches ||= act === 'watch';
        if (hasNewWatches && !failing) wake();
      });
    }
  });

  async function run(): Promise<void> {
    let publishAt = 0;
    while (!closed) {
      try {
        hasNewWatches = false;
        await watches.answerNew();
        if (performance.now() >= publishAt) {
          if (io.sockets.sockets.size > 0) await watches.publishChanges(disconnectEnded);
          publishAt = performance.now() + PUBLISH_EVERY_MS;
        }
        failing = false;
      } catch (error) {
        if (!failing) onFault(error, 'live counts');
        failing = true;
        publishAt = performance.now() + PUBLISH_EVERY_MS;
      }
      if (closed || (hasNewWatches && !failing)) continue;
      let timer: NodeJS.Timeout | undefined;
      await new Promise<void>(resolve => {
        wake = resolve;
        timer = setTimeout(resolve, Math.ceil(publishAt - performance.now()));
      });
      clearTimeout(timer);
    }
  }

  const running = run();
  return {
    async close() {
      closed = true;
      wake();
      await running;
      // Dropping the transport, unlike a disconnect, makes clients reconnect: to another process, or to this one later.
      io.engine.close();
    },
  };
}
