import { io } from 'socket.io-client';

/** Calls `onChange` whenever the account's data may have changed. Returns the unsubscribe function. */
export type SubscribeToChanges = (token: string, onChange: () => void) => () => void;

export function createChangeSubscriber(baseUrl: string): SubscribeToChanges {
  return (token, onChange) => {
    const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
    // Events are not replayed, so each connection starts with a refetch.
    socket.on('connect', onChange);
    socket.on('class:changed', onChange);
    socket.on('assignments:changed', onChange);
    return () => socket.disconnect();
  };
}
