import { resolveBaseUrl } from './baseUrl';

const bundleUrl = 'https://laptop.local:8081/index.bundle?platform=ios';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com/api/', 'https://example.com/api'],
  ['http://localhost:8000', null],
  ['', null],
  [undefined, null],
])('a release build resolves %p to %p', (configuredUrl, expectedUrl) => {
  expect(resolveBaseUrl({ configuredUrl, isDevelopment: false, bundleUrl })).toBe(expectedUrl);
});

test('a development build uses port 8000 on the host of Metro', () => {
  const baseUrl = resolveBaseUrl({ configuredUrl: undefined, isDevelopment: true, bundleUrl });

  expect(new URL(baseUrl!)).toMatchObject({ protocol: 'http:', host: 'laptop.local:8000' });
});

test('a development build accepts a configured address without TLS', () => {
  const configuredUrl = 'http://localhost:9000';

  expect(resolveBaseUrl({ configuredUrl, isDevelopment: true, bundleUrl })).toBe('http://localhost:9000');
});

test('a development build with an embedded bundle has no default address', () => {
  expect(
    resolveBaseUrl({ configuredUrl: undefined, isDevelopment: true, bundleUrl: 'file:///main.jsbundle' }),
  ).toBeNull();
});
