import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../src/device/system-services';

export function createNetworkAdapter(): NetworkService {
  // By default NetInfo probes a Google host. The app's own requests show whether our server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, init) => fetch(url, init),
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
