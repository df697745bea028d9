import { sql } from 'drizzle-orm';
import type { ErrorCode } from '../../../domain/errors';
import type { Clock } from '../../core/clock';
import { LIMITS } from '../../core/limits';
import { tagOf } from '../../db/changes';
import type { Db } from '../../db/database';
import { statement } from '../../db/statement';
import { sessions, users } from '../../schema/accounts';
import { isDueForRenewal, isLiveSession, renewSessions, type Sessions } from '../../sessions/sessions';
import { Groups, type LiveServer, type LiveSocket } from './sockets';

const now = sql`${sql.placeholder('now')}::timestamptz`;

interface SignIn {
  tokenHash: string;
  isSetUp: boolean;
  renew: boolean;
}

const readSignIns = statement<{ tokenHashes: string[]; now: Date }, SignIn>(
  'live_sign_ins',
  sql`select held as "tokenHash", signed_in.* from unnest(${sql.placeholder('tokenHashes')}::text[]) as held, lateral (
        select ${users.handle} is not null as "isSetUp", ${isDueForRenewal(now)} as renew
        from ${sessions} join ${users} on ${users.id} = ${sessions.userId}
        where ${isLiveSession(sql`held`, now)} offset 0) as signed_in`,
);

/** A socket whose handshake is waiting for an answer. */
export interface Arrival {
  socket: LiveSocket;
  /** Lets it in, or refuses it with an error code. Only the first answer counts. */
  answer(refusal?: ErrorCode): void;
}

/** Whose sockets this process holds. */
export interface Members {
  /** Handshakes with a genuine token, for the caller to take out and `admit`. */
  arrivals: Arrival[];
  /** Checks them all in one query, which is what lets thousands come back at once after a restart. */
  admit(arrivals: Arrival[]): Promise<void>;
  socketsOf(userTag: string): LiveSocket[];
  /** Disconnects those whose sign-in has ended. */
  dismissEnded(sockets: LiveSocket[]): Promise<void>;
}

interface MembersOptions {
  db: Db;
  clock: Clock;
  sessions: Sessions;
  onArrival(): void;
}

export function createMembers(io: LiveServer, { db, clock, sessions, onArrival }: MembersOptions): Members {
  const held = new Groups<string, LiveSocket>();
  const arrivals: Arrival[] = [];

  io.use((socket, next) => {
    let isAnswered = false;
    function answer(refusal?: ErrorCode): void {
      if (!isAnswered) next(refusal && new Error(refusal));
      isAnswered = true;
    }

    const { auth, headers } = socket.handshake;
    const bearer = sessions.readHeader(typeof auth.token === 'string' ? auth.token : headers.authorization);
    if (!bearer) return answer('unauthorized');
    const userTag = tagOf(bearer.userId);
    if ((held.get(userTag)?.size ?? 0) >= LIMITS.socketsPerUser) return answer('rate_limited');

    socket.data = bearer;
    held.add(userTag, socket);
    socket.conn.once('close', () => held.remove(userTag, socket));
    arrivals.push({ socket, answer });
    onArrival();
  });

  async function signInsOf(sockets: LiveSocket[]): Promise<Map<string, SignIn>> {
    if (sockets.length === 0) return new Map();
    const tokenHashes = sockets.map(socket => socket.data.tokenHash);
    const rows = await readSignIns(db, { tokenHashes, now: clock.now() });
    return new Map(rows.map(row => [row.tokenHash, row]));
  }

  return {
    arrivals,

    async admit(waiting) {
      const signIns = await signInsOf(waiting.map(arrival => arrival.socket));
      const due = [...signIns.values()].filter(signIn => signIn.renew).map(signIn => signIn.tokenHash);
      if (due.length > 0) await renewSessions(db, due, clock.now());
      for (const { socket, answer } of waiting) {
        const signIn = signIns.get(socket.data.tokenHash);
        if (!signIn) answer('unauthorized');
        else answer(signIn.isSetUp ? undefined : 'setup_required');
      }
    },

    socketsOf: userTag => [...(held.get(userTag) ?? [])].filter(socket => socket.connected),

    async dismissEnded(sockets) {
      const signIns = await signInsOf(sockets);
      for (const socket of sockets) if (!signIns.has(socket.data.tokenHash)) socket.disconnect(true);
    },
  };
}
