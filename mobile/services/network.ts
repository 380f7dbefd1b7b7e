import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type ReadonlyStore } from './store';

export type Network = ReadonlyStore<{ isOnline: boolean }>;

export function createExpoNetwork(): Network {
  const store = createStore({ isOnline: true });

  function applyNetworkState({ isConnected }: NetworkState): void {
    // isInternetReachable is not used: the server may be on a local network that has no internet access.
    store.setState({ isOnline: isConnected === true });
  }

  addNetworkStateListener(applyNetworkState);
  void getNetworkStateAsync().then(applyNetworkState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void getNetworkStateAsync().then(applyNetworkState);
  });
  return store;
}
