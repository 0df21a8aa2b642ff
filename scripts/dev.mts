// Runs the dev server and Metro together. When either exits, the other is stopped.
import { setTimeout } from 'node:timers/promises';
import { concurrently } from 'concurrently';

const POLL_INTERVAL_MS = 250;

const apiPort = process.env.PORT ?? '3000';
const appPort = process.env.APP_PORT ?? '8081';

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) {
    // An unreferenced timer lets this process exit when a command fails to start.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printPreviewUrl(): Promise<void> {
  await waitForResponse(`http://localhost:${appPort}/status`);
  console.log(`\nOpen http://localhost:${appPort} in a browser. Press Ctrl-C to stop.\n`);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      // Not in watch mode, which would keep running after the server fails to start.
      command: 'tsx server/dev/main.ts',
      env: { PORT: apiPort },
    },
    {
      name: 'app',
      command: `npm start --silent --workspace mobile/dev -- --port ${appPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

void printPreviewUrl();

// concurrently has already printed the failed command's output and exit code.
result.catch(() => {
  process.exitCode = 1;
});
