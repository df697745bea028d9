import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from '../../../domain/wire/events';
import { SERVER_ADDRESS } from '../platform/serverAddress';

export interface LiveListener {
  events: ServerEvents;
  onConnect(): void;
  onLost(): void;
  /** The server turned the socket away, perhaps because the sign-in has ended. */
  onRefused(): void;
}

const RETRY_REFUSAL_MS = 3000;

/** The socket, and the polls that it watches. Several views can watch one poll. */
export class LiveChannel {
  private socket: Socket<ServerEvents, ClientEvents> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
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
    });
    const lost = (): void => {
      listener.onLost();
      // Socket.IO retries a broken connection by itself, but not one that the server refused or ended.
      if (socket.active) return;
      this.retry = setTimeout(() => socket.connect(), RETRY_REFUSAL_MS * (1 + Math.random()));
      listener.onRefused();
    };
    socket.on('connect', () => {
      this.watchAgain();
      listener.onConnect();
    });
    socket.on('disconnect', lost);
    socket.on('connect_error', lost);
    socket.on('poll:counts', listener.events['poll:counts']);
    socket.on('poll:closed', listener.events['poll:closed']);
    socket.on('poll:removed', listener.events['poll:removed']);
    this.socket = socket;
  }

  close(): void {
    clearTimeout(this.retry);
    this.socket?.off().disconnect();
    this.socket = null;
  }

  watch(pollId: string): () => void {
    this.count(pollId, 1);
    return () => this.count(pollId, -1);
  }

  /** The server answers each watch with the present counts, and with the result if the poll has closed. */
  watchAgain(): void {
    for (const pollId of this.watched) this.emit('poll:watch', pollId);
  }

  private count(pollId: string, change: 1 | -1): void {
    const before = this.watchers.get(pollId) ?? 0;
    if (before + change > 0) this.watchers.set(pollId, before + change);
    else this.watchers.delete(pollId);
    if (before === 0 && change === 1) this.emit('poll:watch', pollId);
    if (before === 1 && change === -1) this.emit('poll:unwatch', pollId);
  }

  /** Nothing is buffered while disconnected, since connecting sends what is watched by then. */
  private emit(event: keyof ClientEvents, pollId: string): void {
    if (this.socket?.connected) this.socket.emit(event, { pollId });
  }
}
