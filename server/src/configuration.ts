import { createPrivateKey } from 'node:crypto';
import * as v from 'valibot';
import { KEY_BYTES } from './database/encryption';

const IntegerSchema = v.pipe(v.string(), v.digits('must be an integer'), v.transform(Number));
const UrlSchema = v.pipe(v.string(), v.url('must be a URL'));

const EncryptionKeySchema = v.pipe(
  v.string(),
  v.transform((text) => Buffer.from(text, 'base64')),
  v.check((key) => key.length === KEY_BYTES, `must be ${KEY_BYTES} bytes in base64`),
);

const PrivateKeySchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return createPrivateKey(dataset.value.replaceAll('\\n', '\n'));
    } catch {
      addIssue({ message: 'must be the PEM text of the .p8 key' });
      return NEVER;
    }
  }),
);

const ConfigurationSchema = v.object(
  {
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: v.optional(IntegerSchema, '3000'),
    PUBLIC_URL: v.pipe(UrlSchema, v.startsWith('https://', 'must start with https://')),
    TRUST_PROXY: v.optional(v.string()),
    DATABASE_URL: v.string(),
    // Each of the two job runners keeps one connection for LISTEN.
    DATABASE_POOL_SIZE: v.optional(
      v.pipe(IntegerSchema, v.minValue(4, 'must be at least 4')),
      '20',
    ),
    DATA_ENCRYPTION_KEY: EncryptionKeySchema,
    APPLE_BUNDLE_ID: v.string(),
    APPLE_SERVICES_ID: v.string(),
    APPLE_TEAM_ID: v.string(),
    APPLE_KEY_ID: v.string(),
    APPLE_PRIVATE_KEY: PrivateKeySchema,
    MODEL_API_KEY: v.string(),
    MODEL_NAME: v.optional(v.string()),
    MODEL_BASE_URL: v.optional(UrlSchema),
    ESV_API_KEY: v.optional(v.string()),
    NIV_API_KEY: v.optional(v.string()),
    NLT_API_KEY: v.optional(v.string()),
  },
  'is required',
);

const DatabaseConfigurationSchema = v.pick(ConfigurationSchema, [
  'DATABASE_URL',
  'DATA_ENCRYPTION_KEY',
]);

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
function parseVariables<Output>(
  schema: v.GenericSchema<unknown, Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(schema, Object.fromEntries(variables), {
    abortPipeEarly: true,
  });
  if (result.success) return result.output;
  const lines = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
  throw new Error(['Invalid environment variables (see docs/deployment.md):', ...lines].join('\n'));
}

export function parseConfiguration(
  environment: NodeJS.ProcessEnv,
): v.InferOutput<typeof ConfigurationSchema> {
  return parseVariables(ConfigurationSchema, environment);
}

/** Parses only the variables that an operator command needs to read the database. */
export function parseDatabaseConfiguration(
  environment: NodeJS.ProcessEnv,
): v.InferOutput<typeof DatabaseConfigurationSchema> {
  return parseVariables(DatabaseConfigurationSchema, environment);
}
