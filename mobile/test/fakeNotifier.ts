export function createFakeNotifier({ isPermissionGranted = true } = {}) {
  return { requestPermission: jest.fn(async () => isPermissionGranted) };
}
