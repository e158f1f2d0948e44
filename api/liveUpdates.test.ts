import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server } from 'socket.io';

import { createChangeSubscriber } from './liveUpdates';

/** Subscribes to a server that sends one event and then closes the socket. */
async function recordSubscription() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer);
  server.on('connection', (socket) => {
    socket.emit('attempts:changed', { profileId: 'profile-1' });
    socket.disconnect();
  });

  const subscribe = createChangeSubscriber(`http://127.0.0.1:${httpServer.address().port}`);
  const changes = [];
  const connectionStates = [];
  await new Promise((resolve) => {
    subscribe(
      'token',
      (event) => changes.push(event),
      (isConnected) => {
        connectionStates.push(isConnected);
        if (!isConnected) resolve();
      },
    );
  });
  await server.close();
  return { changes, connectionStates };
}

test('reports an unspecified change on connect, then each event with its name', async () => {
  const { changes } = await recordSubscription();
  expect(changes).toEqual([undefined, { name: 'attempts:changed', profileId: 'profile-1' }]);
});

test('reports the start and the end of the connection', async () => {
  const { connectionStates } = await recordSubscription();
  expect(connectionStates).toEqual([true, false]);
});
