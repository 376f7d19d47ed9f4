import NetInfo from '@react-native-community/netinfo';
import type { Services } from '../services';

export function createNativeNetworkMonitor(): Services['network'] {
  // By default the library probes a third party's server for `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      // `isInternetReachable` is ignored: it is false on a working network that Android has not validated.
      return NetInfo.addEventListener(({ isConnected }) => {
        // `null` means not yet known, which must not block a request.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
