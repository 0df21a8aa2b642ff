import { generateKeyPairSync, randomBytes } from 'node:crypto';

/** Returns every variable that the production entry requires. */
export function buildEnvironment(overrides: NodeJS.ProcessEnv = {}) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    PUBLIC_URL: 'https://journal.example',
    DATABASE_URL: 'postgres://localhost/journal',
    DATA_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    APPLE_BUNDLE_ID: 'com.example.journal',
    APPLE_SERVICES_ID: 'com.example.journal.web',
    APPLE_TEAM_ID: 'TESTTEAMID',
    APPLE_KEY_ID: 'TESTKEYID0',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    MODEL_API_KEY: 'test-key',
    ...overrides,
  };
}
