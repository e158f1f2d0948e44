import { io } from 'socket.io-client';

/** docs/api.md gives the cause and the recipients of each event. */
export type ServerEvent =
  | { name: 'class:changed'; classId: string; cause: 'result' | 'edit' }
  | { name: 'assignments:changed'; classId: string }
  | { name: 'family:changed' }
  | { name: 'attempts:changed'; profileId: string };

/** Without `event`, anything may have changed. */
export type ChangeListener = (event?: ServerEvent) => void;

/** Calls `onChange` whenever the account's data may have changed. Returns the unsubscribe function. */
export type SubscribeToChanges = (
  token: string,
  onChange: ChangeListener,
  onConnectionChange: (isConnected: boolean) => void,
) => () => void;

export function createChangeSubscriber(baseUrl: string): SubscribeToChanges {
  return (token, onChange, onConnectionChange) => {
    const socket = io(baseUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
    socket.on('connect', () => {
      onConnectionChange(true);
      // Events are not replayed, so each connection starts with a refetch.
      onChange();
    });
    socket.on('disconnect', () => onConnectionChange(false));
    socket.onAny((name, payload) => onChange({ name, ...payload }));
    return () => socket.disconnect();
  };
}
