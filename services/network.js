import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// Not `isInternetReachable`: a home server on Wi-Fi with no way out is still within reach.
function isConnected(state) {
  return state.isConnected !== false;
}

export async function hasNetwork() {
  return isConnected(await getNetworkStateAsync());
}

export function watchNetwork(onChange) {
  const subscription = addNetworkStateListener((state) =>
    onChange(isConnected(state)),
  );
  return () => subscription.remove();
}
