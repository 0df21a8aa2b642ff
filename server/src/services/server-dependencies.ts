import type { Logger } from 'pino';
import type { Database } from '../database/database';
import type { Clock } from '../ports/clock';
import type { IdentityProvider } from '../ports/identity-provider';
import type { TextModel } from '../ports/text-model';
import type { VerseSources } from '../ports/verse-source';

export interface ServerDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  identityProvider: IdentityProvider;
  textModel: TextModel;
  verseSources: VerseSources;
}
