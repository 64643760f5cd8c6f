import NetInfo from '@react-native-community/netinfo';

const UNREACHABLE_POLL_INTERVAL_MS = 15_000;

export function createNetworkService({ config }) {
  // The default reachability address belongs to Google.
  NetInfo.configure({
    reachabilityUrl: `${config.apiUrl}/ping`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async ({ status }) => status === 204,
    reachabilityShortTimeout: UNREACHABLE_POLL_INTERVAL_MS,
  });

  return {
    /** Calls `listener(isConnected)` on each change, not for the initial state. */
    subscribe(listener) {
      let wasConnected = null;
      return NetInfo.addEventListener((state) => {
        // Both fields are null while unknown.
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        const hasChanged = wasConnected !== null && isConnected !== wasConnected;
        wasConnected = isConnected;
        if (hasChanged) listener(isConnected);
      });
    },
  };
}
