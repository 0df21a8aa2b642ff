import path from 'node:path';
import { createAnthropicTextModel } from './adapters/anthropic-text-model';
import { createAppleIdentityProvider } from './adapters/apple-identity-provider';
import { createVerseSources } from './adapters/create-verse-sources';
import { systemClock } from './adapters/system-clock';
import { parseConfiguration } from './configuration';
import { createLogger } from './create-logger';
import { createServer } from './create-server';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { exitWithError } from './exit-with-error';
import { verifyMasterKey } from './repositories/users';
import { runServer } from './run-server';
import type { ServerDependencies } from './services/server-dependencies';

async function main(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  await migrateDatabase(configuration.DATABASE_URL, path.join(__dirname, '../migrations'));

  const logger = createLogger(process.stdout);
  const database = createDatabase({
    url: configuration.DATABASE_URL,
    poolSize: configuration.DATABASE_POOL_SIZE,
    encryptionKey: configuration.DATA_ENCRYPTION_KEY,
    logger,
  });
  await verifyMasterKey(database);

  const dependencies: ServerDependencies = {
    database,
    logger,
    clock: systemClock,
    identityProvider: createAppleIdentityProvider({
      clientIds: { native: configuration.APPLE_BUNDLE_ID, web: configuration.APPLE_SERVICES_ID },
      teamId: configuration.APPLE_TEAM_ID,
      keyId: configuration.APPLE_KEY_ID,
      privateKey: configuration.APPLE_PRIVATE_KEY,
      redirectUri: new URL('/apple/callback', configuration.PUBLIC_URL).href,
      clock: systemClock,
    }),
    textModel: createAnthropicTextModel({
      apiKey: configuration.MODEL_API_KEY,
      modelName: configuration.MODEL_NAME,
      baseUrl: configuration.MODEL_BASE_URL,
    }),
    verseSources: createVerseSources(configuration),
  };
  const server = await createServer(dependencies, { trustProxy: configuration.TRUST_PROXY });
  await runServer(server, dependencies, { host: configuration.HOST, port: configuration.PORT });
}

main().catch(exitWithError);
