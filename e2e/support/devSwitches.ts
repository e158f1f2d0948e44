import type { DevSwitches } from '../../dev/services/devSwitches';
import { APP_URL } from './addresses';

/** Creates the browser storage of a fresh install whose fakes have `switches` set. */
export function createStorageState(switches: Partial<DevSwitches>) {
  const value = JSON.stringify({ formatVersion: 1, data: switches });
  return {
    cookies: [],
    origins: [{ origin: APP_URL, localStorage: [{ name: 'devSwitches', value }] }],
  };
}
