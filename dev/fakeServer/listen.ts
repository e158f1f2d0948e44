import type { Server as HttpServer } from 'node:http';

import { serve } from '@hono/node-server';
import { Server as SocketServer } from 'socket.io';

import { createFakeServer } from './fakeServer';

const hostname = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 5050);

const socketServer = new SocketServer();
// An event only triggers a refetch, so telling every client about every change is enough.
const { app } = createFakeServer(() => socketServer.emit('class:changed', {}));
socketServer.attach(serve({ fetch: app.fetch, hostname, port }) as HttpServer);
console.log(`The fake server listens on port ${port}. It starts with no accounts.`);
