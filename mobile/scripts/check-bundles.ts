import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

// Usage: tsx scripts/check-bundles.ts <output directory of `expo export --source-maps`>

const SourceMapSchema = v.object({ sources: v.array(v.string()) });

function listBundledFiles(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => v.parse(SourceMapSchema, JSON.parse(json)).sources);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundledFiles = listBundledFiles(path.join(outputDirectory, '_expo/static/js', platform));
  const projectFiles = bundledFiles.filter((file) => !file.includes('node_modules/'));
  if (!projectFiles.some((file) => file.endsWith('mobile/src/main.ts'))) {
    throw new Error(`The ${platform} source map does not list mobile/src/main.ts`);
  }
  const forbiddenFiles = projectFiles.filter((file) => /(^|\/)(dev|test)\//.test(file));
  if (forbiddenFiles.length > 0) {
    throw new Error(`The ${platform} bundle has dev or test files: ${forbiddenFiles.join(', ')}`);
  }
  console.log(`${platform}: ${projectFiles.length} project files, none from dev/ or test/`);
}

const outputDirectory = v.parse(v.string('output directory is required'), process.argv[2]);
checkBundle(outputDirectory, 'ios');
checkBundle(outputDirectory, 'android');
