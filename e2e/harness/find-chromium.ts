import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function listCandidatePaths(): string[] {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) return [CHROMIUM_PATH];
  const searchPaths = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  return [...searchPaths, ...INSTALLATION_PATHS];
}

export function findChromium(): string {
  const executablePath = listCandidatePaths().find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Cannot find Chromium. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
