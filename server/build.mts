import { build } from 'esbuild';
import packageJson from './package.json';

const DEV_OR_TEST_PATH_PATTERN = /(^|\/)(dev|test)\//;

// Workspaces are TypeScript source, so they are bundled. Other packages load from node_modules.
const externalPackages = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@faith-journal/'),
);

const { metafile } = await build({
  entryPoints: ['src/main.ts', 'src/reset-sync-epoch.ts', 'src/list-reports.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: externalPackages,
  metafile: true,
});

const forbiddenPaths = Object.keys(metafile.inputs).filter((inputPath) =>
  DEV_OR_TEST_PATH_PATTERN.test(inputPath),
);
if (forbiddenPaths.length > 0) {
  throw new Error(`The bundle must not contain dev or test files: ${forbiddenPaths.join(', ')}`);
}
console.log(`Built ${Object.keys(metafile.outputs).join(', ')}`);
