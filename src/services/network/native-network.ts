import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './types';

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default both the library and Android decide reachability by probing a third party.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    // Any response proves the connection: a 5xx status is a server error, not an offline phone.
    reachabilityTest: async () => true,
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          // `null` means not yet known, which must not block a request.
          const isOnline =
            isConnected !== false && isInternetReachable !== false;
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            listener(isOnline);
          }
        },
      );
    },
  };
}
