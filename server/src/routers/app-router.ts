import { authRouter } from './auth-router';
import { dailyVersesRouter } from './daily-verses-router';
import { entriesRouter } from './entries-router';
import { generatedTextsRouter } from './generated-texts-router';
import { insightsRouter } from './insights-router';
import { pushDevicesRouter } from './push-devices-router';
import { savedRouter } from './saved-router';
import { syncRouter } from './sync-router';
import { createRouter } from './trpc';
import { usersRouter } from './users-router';
import { versesRouter } from './verses-router';

export const appRouter = createRouter({
  auth: authRouter,
  users: usersRouter,
  entries: entriesRouter,
  saved: savedRouter,
  sync: syncRouter,
  insights: insightsRouter,
  pushDevices: pushDevicesRouter,
  dailyVerses: dailyVersesRouter,
  generatedTexts: generatedTextsRouter,
  verses: versesRouter,
});

export type AppRouter = typeof appRouter;
