import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from '../../../domain/wire/events';
import { SERVER_ADDRESS } from '../platform/serverAddress';

export interface LiveListener {
  events: ServerEvents;
  onConnect(): void;
  onDisconnect(): void;
  onFailedToConnect(): void;
  /** The server turned the socket away, perhaps because the sign-in has ended. */
  onRefused(): void;
}

const RETRY_REFUSAL_MS = 3000;
/** Some networks swallow a WebSocket without refusing it, and Socket.IO gives up only after its time-out. */
const SLOW_TO_CONNECT_MS = 3000;
const ACK_TIMEOUT_MS = 2000;
/** The spread for a server too busy to name one. */
const WIDEST_SPREAD_MS = 10_000;

/** The socket, and the polls that it watches. Several views can watch one poll. */
export class LiveChannel {
  private socket: Socket<ServerEvents, ClientEvents> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private slow: ReturnType<typeof setTimeout> | undefined;
  private readonly watchers = new Map<string, number>();

  get watched(): string[] {
    return [...this.watchers.keys()];
  }

  open(token: string, listener: LiveListener): void {
    this.close();
    const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_ADDRESS, {
      transports: ['websocket'],
      // A browser's WebSocket cannot send headers.
      extraHeaders: { Authorization: `Bearer ${token}` },
      auth: { token },
      forceNew: true,
      timeout: 10_000,
      reconnectionDelay: 500,
      reconnectionDelayMax: 3000,
    });
    this.slow = setTimeout(() => socket.connected || listener.onFailedToConnect(), SLOW_TO_CONNECT_MS);
    const lost = (tell: () => void) => (): void => {
      tell();
      // Socket.IO retries a broken connection by itself, but not one that the server refused or ended.
      if (socket.active) return;
      this.retry = setTimeout(() => socket.connect(), RETRY_REFUSAL_MS * (1 + Math.random()));
      listener.onRefused();
    };
    socket.on('connect', () => {
      // The server answers each watch with the poll as it stands, so no poll needs a read of its own.
      for (const pollId of this.watched) this.emit('poll:watch', pollId);
      listener.onConnect();
    });
    socket.on('disconnect', lost(listener.onDisconnect));
    socket.on('connect_error', lost(listener.onFailedToConnect));
    for (const name of Object.keys(listener.events) as (keyof ServerEvents)[]) socket.on(name, listener.events[name]);
    this.socket = socket;
  }

  close(): void {
    clearTimeout(this.retry);
    clearTimeout(this.slow);
    this.socket?.off().disconnect();
    this.socket = null;
  }

  watch(pollId: string): () => void {
    this.count(pollId, 1);
    return () => this.count(pollId, -1);
  }

  /** How long to wait before a read that every app is about to make. The more apps, the wider they spread. */
  async turnInMs(): Promise<number> {
    const asked = this.socket?.connected ? this.socket.timeout(ACK_TIMEOUT_MS).emitWithAck('crowd:spread') : null;
    return Math.random() * ((await asked?.catch(() => null)) ?? WIDEST_SPREAD_MS);
  }

  private count(pollId: string, change: 1 | -1): void {
    const before = this.watchers.get(pollId) ?? 0;
    if (before + change > 0) this.watchers.set(pollId, before + change);
    else this.watchers.delete(pollId);
    if (before === 0 && change === 1) this.emit('poll:watch', pollId);
    if (before === 1 && change === -1) this.emit('poll:unwatch', pollId);
  }

  /** Nothing is buffered while disconnected, since connecting sends what is watched by then. */
  private emit(event: 'poll:watch' | 'poll:unwatch', pollId: string): void {
    if (this.socket?.connected) this.socket.emit(event, { pollId });
  }
}
