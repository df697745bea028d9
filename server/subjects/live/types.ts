import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { ClientEvents, ServerEvents } from '../../../domain/wire/events';
import type { Bearer } from '../../sessions/tokens';

export type LiveServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, Bearer>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, Bearer>;
