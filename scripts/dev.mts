// Runs the dev server and Metro together. When either exits, the other is stopped.
import { concurrently } from 'concurrently';

const apiPort = process.env.PORT ?? '3000';
const appPort = process.env.APP_PORT ?? '8081';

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

console.log(`Open http://localhost:${appPort} in a browser. Press Ctrl-C to stop.\n`);

// concurrently has already printed the failed command's output and exit code.
result.catch(() => {
  process.exitCode = 1;
});
