import { waitForSync } from './syncDevice';

/**
 * Passes the fake server's events to a signed-in device as its socket would, and sets
 * `device.socket`. An event is dropped when `device.network.isEventLost()` returns true.
 */
export async function connectSocket({ sessionEvents }, device) {
  device.socket?.disconnect();
  const { familySession, sync } = device.stores;
  const token = await familySession.getToken();
  if (token === null) return;

  function deliverEvent(event) {
    if (!device.network.isEventLost?.()) sync.handleChange(event);
  }
  sessionEvents.on(token, deliverEvent);
  device.socket = {
    disconnect() {
      sessionEvents.off(token, deliverEvent);
      sync.setSocketConnected(false);
    },
  };
  sync.setSocketConnected(true);
  sync.handleChange();
  await waitForSync(device);
}

/** Also waits for the runs that one device's events start on another. */
export async function waitForDevices(devices) {
  while (devices.some(({ stores }) => stores.sync.getState().isSyncing))
    await Promise.all(devices.map(waitForSync));
}
