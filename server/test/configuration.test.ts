import { describe, expect, it } from 'vitest';
import { getDatabaseUrl } from '../dev/database-server';
import { parseConfiguration } from '../src/configuration';
import { migrateDatabase } from '../src/database/migrate-database';
import { buildEnvironment } from './support/build-environment';

describe('parseConfiguration', () => {
  it.each(Object.keys(buildEnvironment()))('names %s in an empty environment', (name) => {
    expect(() => parseConfiguration({})).toThrow(`${name} is required`);
  });

  it.each([
    ['MODEL_API_KEY', '', 'is required'],
    ['DATA_ENCRYPTION_KEY', 'short', 'must be 32 bytes in base64'],
    ['APPLE_PRIVATE_KEY', 'malformed', 'must be the PEM text of the .p8 key'],
    ['PUBLIC_URL', 'http://journal.example', 'must start with https://'],
    ['PORT', 'http', 'must be an integer'],
    ['DATABASE_POOL_SIZE', '2', 'must be at least 4'],
  ])('refuses %s="%s"', (name, value, expectedMessage) => {
    expect(() => parseConfiguration(buildEnvironment({ [name]: value }))).toThrow(
      `${name} ${expectedMessage}`,
    );
  });

  it('accepts APPLE_PRIVATE_KEY on one line', () => {
    const APPLE_PRIVATE_KEY = buildEnvironment().APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

    const configuration = parseConfiguration(buildEnvironment({ APPLE_PRIVATE_KEY }));

    expect(configuration.APPLE_PRIVATE_KEY.asymmetricKeyType).toBe('ec');
  });
});

it('names DATABASE_URL when the connection to PostgreSQL fails', async () => {
  const result = migrateDatabase(getDatabaseUrl('journal_test_missing'), 'migrations');

  await expect(result).rejects.toThrow(/^Cannot connect to PostgreSQL .* set DATABASE_URL/);
});
