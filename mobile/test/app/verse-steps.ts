import { formatRef, parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { createTestApp, pressControl } from './render-app';

/** Starts the app on the Bible Study tab. The first key is the most recently saved verse. */
export async function openBibleStudy(
  notesByRefKey: Record<string, string | null>,
  app = createTestApp(),
) {
  Object.entries(notesByRefKey).forEach(([refKey, note], index) => {
    const savedAt = new Date(Date.UTC(2027, 0, -index)).toISOString();
    app.server.seedSavedVerse({ ref: parseRefKey(refKey), note, savedAt });
  });
  await app.startApp();
  await pressControl('Bible Study', 'tab');
  return app;
}

/** Starts the app on Verse Detail of a saved verse. */
export async function openVerseDetail(refKey: string, app = createTestApp()) {
  await openBibleStudy({ [refKey]: null }, app);
  await pressControl(new RegExp(`^${formatRef(parseRefKey(refKey))}\\. `));
  return app;
}

export function createConsentingApp() {
  return createTestApp({ user: { aiConsent: 'granted' } });
}

/** Makes every later speech continue indefinitely. */
export function holdSpeech(app: ReturnType<typeof createTestApp>) {
  app.speechSynthesizer.speakText.mockImplementation(() => new Promise(() => undefined));
}
