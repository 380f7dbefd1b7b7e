import { secureRandomSource } from './randomSource';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(255),
  randomUUID: () => '3f2b8c1e-7a4d-4e6b-9c0a-5d1e2f3a4b5c',
}));

test("takes a byte from the system's secure generator", () => {
  expect(secureRandomSource.getByte()).toBe(255);
});

test("takes a UUID from the system's secure generator", () => {
  expect(secureRandomSource.createUuid()).toBe('3f2b8c1e-7a4d-4e6b-9c0a-5d1e2f3a4b5c');
});
