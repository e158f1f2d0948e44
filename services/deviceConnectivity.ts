import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from './connectivity';

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  // By default NetInfo probes a third-party address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/reachability`,
    reachabilityTest: async (response) => response.status === 204,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null while unknown.
    store.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
  return store;
}
