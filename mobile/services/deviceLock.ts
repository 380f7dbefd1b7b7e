import { authenticateAsync } from 'expo-local-authentication';

export interface DeviceLock {
  /** Resolves to whether the device's owner was verified. */
  authenticateOwner(): Promise<boolean>;
}

export function createExpoDeviceLock(): DeviceLock {
  return { authenticateOwner: async () => (await authenticateAsync()).success };
}
