import { createAnthropicTextModel } from '../src/adapters/anthropic-text-model';
import { createAppleIdentityProvider } from '../src/adapters/apple-identity-provider';
import { createVerseSources } from '../src/adapters/create-verse-sources';
import { systemClock } from '../src/adapters/system-clock';
import { createLogger } from '../src/create-logger';
import { createServer } from '../src/create-server';
import { createDatabase } from '../src/database/database';
import { KEY_BYTES } from '../src/database/encryption';
import { migrateDatabase } from '../src/database/migrate-database';
import { exitWithError } from '../src/exit-with-error';
import { runServer } from '../src/run-server';
import type { ServerDependencies } from '../src/services/server-dependencies';
import { createDatabaseIfMissing, DATABASE_URL, MIGRATIONS_DIRECTORY } from './database-server';
import { registerDevRoutes } from './dev-routes';
import { createFakeTextModel } from './fake-text-model';
import { createFakeVerseSources } from './fake-verse-sources';
import { startMockAppleServer } from './mock-apple-server';
import { createSwitchableTextModel } from './switchable-text-model';

/** Constant, so that the development database stays readable across restarts. */
const ENCRYPTION_KEY = Buffer.alloc(KEY_BYTES, 'development');
/** Browser tests sign in many accounts from one address. */
const SIGN_INS_PER_MINUTE = 1000;

async function main(): Promise<void> {
  const { HOST, PORT, MODEL_API_KEY, MODEL_NAME, MODEL_BASE_URL } = process.env;
  await createDatabaseIfMissing(new URL(DATABASE_URL).pathname.slice(1));
  await migrateDatabase(DATABASE_URL, MIGRATIONS_DIRECTORY);

  const logger = createLogger(process.stdout);
  const apple = await startMockAppleServer(systemClock);
  const baseModel = MODEL_API_KEY
    ? createAnthropicTextModel({
        apiKey: MODEL_API_KEY,
        modelName: MODEL_NAME,
        baseUrl: MODEL_BASE_URL,
      })
    : createFakeTextModel();
  const textModel = createSwitchableTextModel(baseModel);
  const dependencies: ServerDependencies = {
    database: createDatabase({
      url: DATABASE_URL,
      poolSize: 6,
      encryptionKey: ENCRYPTION_KEY,
      logger,
    }),
    logger,
    clock: systemClock,
    identityProvider: createAppleIdentityProvider(apple.adapterOptions),
    textModel,
    verseSources: { ...createFakeVerseSources(), ...createVerseSources(process.env) },
  };

  const server = await createServer(dependencies, {
    rateLimits: { signInsPerMinute: SIGN_INS_PER_MINUTE },
  });
  await registerDevRoutes(server, apple, textModel);
  await runServer(server, dependencies, { host: HOST || 'localhost', port: Number(PORT || 3000) });
  await apple.close();
}

main().catch(exitWithError);
