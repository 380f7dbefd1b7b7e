export function createFakeFiles() {
  return { shareFile: jest.fn(async () => undefined) };
}
