/** `isOwnerVerified` is the result of every authentication. */
export function createFakeDeviceLock({ isOwnerVerified = true, hasPasscode = true } = {}) {
  return {
    hasPasscode: jest.fn(async () => hasPasscode),
    authenticateOwner: jest.fn(async () => isOwnerVerified),
    enableAppSwitcherProtection: jest.fn(async () => undefined),
    disableAppSwitcherProtection: jest.fn(async () => undefined),
  };
}
