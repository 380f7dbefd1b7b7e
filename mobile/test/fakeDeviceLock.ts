export function createFakeDeviceLock() {
  return { authenticateOwner: jest.fn(async () => true) };
}
