import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { getDatabaseUrl } from '../../server/dev/database-server';
import { runWithClient } from '../../server/src/database/migrate-database';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const POLL_INTERVAL_MS = 100;

interface ApiServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitUntilHealthy(url: string, serverProcess: ChildProcess): Promise<void> {
  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`server/dev/main.ts exited with code ${serverProcess.exitCode}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Starts the dev server on a free port. It creates a new database, which stop drops. */
export async function startApiServer(): Promise<ApiServer> {
  const databaseName = `journal_e2e_${randomBytes(6).toString('hex')}`;
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    // Other variables are not inherited: an API key would replace a fake with the real provider.
    env: { PORT: String(port), DATABASE_URL: getDatabaseUrl(databaseName) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill('SIGKILL');
    await exitEvent;
    await runWithClient(getDatabaseUrl('postgres'), (client) =>
      client.query(`drop database if exists ${databaseName} with (force)`),
    );
  }

  try {
    await waitUntilHealthy(url, serverProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
