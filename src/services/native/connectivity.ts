import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/device/types';

/** A Wi-Fi login page also answers 200, but not with JSON. */
async function isHealthResponse(response: Response): Promise<boolean> {
  return response.ok && response.headers.get('Content-Type') === 'application/json';
}

export const connectivity: Connectivity = {
  subscribe(probeUrl, listener) {
    // Until a server address has been entered, only the network connection is known.
    const canProbe = /^https?:\/\//i.test(probeUrl);
    NetInfo.configure({
      reachabilityUrl: probeUrl,
      reachabilityMethod: 'GET',
      reachabilityTest: isHealthResponse,
      reachabilityShouldRun: () => canProbe,
      // Android's own check tests a Google host, not the server.
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const isOnline = canProbe ? isConnected && isInternetReachable : isConnected;
      if (isOnline !== null) listener(isOnline);
    });
  },
};
