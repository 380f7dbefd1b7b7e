// Verifies that the exported phone bundles are Hermes bytecode and contain no development or test code.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const TOOLING_SOURCE = /\/mobile\/(dev|test|e2e|bench|scripts)\/|\.test\.ts/;

function formatTotalSize(paths: string[]): string {
  const byteCount = paths.reduce((total, path) => total + statSync(`dist/${path}`).size, 0);
  return `${(byteCount / 2 ** 20).toFixed(1)} MiB`;
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets }: PlatformFiles = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));

  assert.match(bundle, /\.hbc$/);
  assert.ok(sources.includes('/mobile/index.tsx'), `the ${platform} source map must list /mobile/index.tsx`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: Hermes bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map(({ path }) => path))}`,
  );
}
