import type { ErrorCode } from '../../../domain/errors';
import { setupRequired, signedOut, type Sessions } from '../../sessions/sessions';
import { MINUTE, type Clock } from '../../core/clock';
import type { Db } from '../../db/database';
import { LIMITS } from '../../core/limits';
import { Refusal } from '../../core/refusal';
import { readEnded, readSignOutMark } from './queries';
import type { LiveServer, LiveSocket } from './types';

/** Lets in members only, with a limited number of sockets each. A refusal's message is its error code. */
export function admitMembers(io: LiveServer, sessions: Sessions): void {
  const held = new Map<string, number>();

  async function admit(socket: LiveSocket): Promise<void> {
    const { auth, headers } = socket.handshake;
    const bearer = sessions.readHeader(typeof auth.token === 'string' ? auth.token : headers.authorization);
    if (!bearer) throw signedOut();
    const { userId } = bearer;
    const count = held.get(userId) ?? 0;
    if (count >= LIMITS.socketsPerUser) throw new Refusal('rate_limited', 'Too many sockets.');

    held.set(userId, count + 1);
    socket.conn.once('close', () => {
      const left = (held.get(userId) ?? 1) - 1;
      if (left === 0) held.delete(userId);
      else held.set(userId, left);
    });
    if (!(await sessions.resume(bearer)).isSetUp) throw setupRequired();
    socket.data = bearer;
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : ('unavailable' satisfies ErrorCode))),
    );
  });
}

/** Returns a check that disconnects the sockets whose sign-in has ended, in whichever process it did. */
export function endedSignIns(io: LiveServer, db: Db, clock: Clock): () => Promise<void> {
  let checkedMark: string | undefined;
  let checkedAt = 0;
  // A sign-in can end between a socket's handshake and its arrival here.
  let arrivals: LiveSocket[] = [];
  io.on('connection', socket => arrivals.push(socket));

  return async () => {
    const now = clock.now();
    const [signOut] = await readSignOutMark(db, {});
    const checkAll = signOut?.mark !== checkedMark || now.getTime() - checkedAt >= MINUTE;
    const sockets = checkAll ? [...io.sockets.sockets.values()] : [...arrivals];
    const seen = arrivals.length;
    if (sockets.length > 0) {
      const rows = await readEnded(db, { tokenHashes: sockets.map(socket => socket.data.tokenHash), now });
      const ended = new Set(rows.map(row => row.tokenHash));
      for (const socket of sockets) if (ended.has(socket.data.tokenHash)) socket.disconnect(true);
    }
    arrivals = arrivals.slice(seen);
    if (checkAll) [checkedMark, checkedAt] = [signOut?.mark, now.getTime()];
  };
}
