import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createExpoNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function createNetwork(networkState: object) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);
  const network = createExpoNetwork();
  await flushPromises();
  return network;
}

test('is online on a local network that has no internet access', async () => {
  const network = await createNetwork({ isConnected: true, isInternetReachable: false });

  expect(network.getState()).toEqual({ isOnline: true });
});

test("follows the system's events", async () => {
  const network = await createNetwork({ isConnected: true });
  const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  emitNetworkState({ isConnected: false });

  expect(network.getState()).toEqual({ isOnline: false });
});

test('reads the connection again when the app returns to the foreground', async () => {
  const network = await createNetwork({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('active');
  await flushPromises();

  expect(network.getState()).toEqual({ isOnline: true });
});
