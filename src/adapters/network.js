import NetInfo from '@react-native-community/netinfo';

/** `isOnline` can be wrong, so use it to trigger retries and never to block a request. */
export function createNetwork(serverUrl) {
  const listeners = new Set();
  let isOnline = true;

  // The default probe goes to Google. This call also drops every earlier NetInfo listener.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/healthz`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means not known yet.
    const nextIsOnline = isConnected !== false && isInternetReachable !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
