import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ENTRY_FILE = '/mobile/src/main.ts';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundles-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function runScript(fileName, ...scriptArguments) {
  const scriptPath = path.join(__dirname, '../../scripts', fileName);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: undefined },
    encoding: 'utf8',
  });
}

function checkBundles(sourcesByPlatform) {
  for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const sources = sourcesByPlatform[platform] ?? [ENTRY_FILE];
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(path.join(bundleDirectory, 'main.hbc.map'), JSON.stringify({ sources }));
  }
  return runScript('check-bundles.ts', outputDirectory);
}

it('fails without EXPO_PUBLIC_API_URL', () => {
  const result = runScript('check-environment.ts');

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL must be'),
  });
});

it.each([
  ['ios', '/mobile/dev/main.ts'],
  ['android', '/domain/test/build-entry.ts'],
])('fails when the %s bundle has %s', (platform, file) => {
  const result = checkBundles({ [platform]: [ENTRY_FILE, file] });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(file) });
});

it('fails when a source map lacks the production entry', () => {
  expect(checkBundles({ ios: [] }).status).toBe(1);
});

it("accepts a library's own dev directory", () => {
  expect(checkBundles({ ios: [ENTRY_FILE, '/node_modules/library/dev/index.js'] }).status).toBe(0);
});
