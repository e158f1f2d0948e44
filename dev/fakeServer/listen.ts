import type { Server as HttpServer } from 'node:http';

import { serve } from '@hono/node-server';
import { Server as SocketServer } from 'socket.io';

import type { ServerEvent } from '@/api/liveUpdates';

import { createFakeServer } from './fakeServer';

const hostname = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 5050);

const socketServer = new SocketServer();
// An event only triggers a refetch, so every client may get both class events after every change.
const { app, sessionEvents } = createFakeServer(() => {
  socketServer.emit('class:changed', { cause: 'edit' });
  socketServer.emit('assignments:changed', {});
});
socketServer.on('connection', (socket) => {
  const token: string = socket.handshake.auth.token;
  const forwardEvent = ({ name, ...payload }: ServerEvent): void => void socket.emit(name, payload);
  sessionEvents.on(token, forwardEvent);
  socket.on('disconnect', () => sessionEvents.off(token, forwardEvent));
});
socketServer.attach(serve({ fetch: app.fetch, hostname, port }) as HttpServer);
console.log(`The fake server listens on port ${port}. It starts with no accounts.`);
