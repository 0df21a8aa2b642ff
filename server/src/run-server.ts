import { once } from 'node:events';
import type { FastifyInstance } from 'fastify';
import { startJobRunners } from './jobs/start-job-runners';
import { TASKS } from './jobs/tasks';
import type { ServerDependencies } from './services/server-dependencies';

/** Serves requests and runs jobs until SIGTERM or SIGINT, then finishes those in progress. */
export async function runServer(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  address: { host: string; port: number },
): Promise<void> {
  const { database, logger } = dependencies;
  // Node's default handler prints the message, which may quote SQL parameters.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });
  const stopRequest = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  await server.listen(address);
  const stopJobRunners = startJobRunners(dependencies, TASKS);

  await stopRequest;
  logger.info('Draining requests and jobs');
  // close() ends only idle connections. A busy one would stay open for its keep-alive timeout.
  server.server.keepAliveTimeout = 1;
  await Promise.all([server.close(), stopJobRunners()]);
  await database.pool.end();
}
