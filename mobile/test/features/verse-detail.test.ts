import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { createTestApp, pressControl, renderApp, runAction } from '../app/render-app';
import { holdSpeech, openVerseDetail } from '../app/verse-steps';

const KJV_TEXT = 'Casting all your care upon him; for he careth for you.';

function buildEntryWithVerse(refKey, text) {
  return buildEntry({ text, recommendations: [{ ref: parseRefKey(refKey), reason: 'Comfort' }] });
}

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style;
}

describe('translations', () => {
  it('acceptance check 4: changes only the text when switching from KJV to ESV', async () => {
    await openVerseDetail('1PE 5:7');
    expect(screen.getByText(KJV_TEXT)).toBeOnTheScreen();

    await pressControl('ESV', 'radio');

    expect(screen.getByText('Sample ESV text of 1 Peter 5:7')).toBeOnTheScreen();
    expect(screen.queryByText(KJV_TEXT)).toBeNull();
    expect(screen.getByRole('heading', { name: '1 Peter 5:7' })).toBeOnTheScreen();
  });

  it('credits a licensed translation', async () => {
    await openVerseDetail('1PE 5:7');

    await pressControl('ESV', 'radio');

    expect(screen.getByRole('link', { name: 'ESV, opens esv.org' })).toBeOnTheScreen();
    expect(screen.getByText(/copyright/i)).toBeOnTheScreen();
  });

  it('names the translations that the server cannot supply', async () => {
    const app = createTestApp();
    app.server.setLicensedTranslations(['ESV']);

    await openVerseDetail('1PE 5:7', app);

    expect(screen.getByText('Not available right now: NIV, NLT')).toBeOnTheScreen();
  });

  it('falls back to the KJV with its badge while offline', async () => {
    const app = await openVerseDetail('1PE 5:7');
    app.network.setOffline(true);

    await pressControl('NIV', 'radio');

    expect(screen.getByText(KJV_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Shown in KJV')).toBeOnTheScreen();
  });
});

describe('top bar', () => {
  it('saves the Verse of the Day', async () => {
    const app = await renderApp();
    await pressControl('Story, study and prayer');

    await pressControl('Save Isaiah 41:10');

    expect(app.server.listSavedVerses()).toMatchObject([{ ref: parseRefKey('ISA 41:10') }]);
  });

  it('turns the status bar light when the ground covers a light sky', async () => {
    await openVerseDetail('1PE 5:7');
    expect(getStatusBarStyle()).toBe('dark');

    const nativeEvent = { contentOffset: { y: 600 } };
    await runAction(() => fireEvent.scroll(screen.getByText(KJV_TEXT), { nativeEvent }));

    expect(getStatusBarStyle()).toBe('light');
  });
});

describe('sharing', () => {
  it('shares the picture under its reference', async () => {
    const app = await openVerseDetail('1PE 5:7');

    await pressControl('Share 1 Peter 5:7');
    await pressControl('Share picture');

    expect(app.fileTransfer.shareViewImage).toHaveBeenCalledWith(
      '1 Peter 5:7.png',
      expect.anything(),
    );
  });

  it('replaces licensed text with the KJV in the picture', async () => {
    await openVerseDetail('1PE 5:7', createTestApp({ user: { translation: 'NIV' } }));

    await pressControl('Share 1 Peter 5:7');

    expect(screen.getByRole('img', { name: `${KJV_TEXT} 1 Peter 5:7, KJV` })).toBeOnTheScreen();
  });

  it('shows an error when the capture fails', async () => {
    const app = await openVerseDetail('1PE 5:7');
    app.fileTransfer.shareViewImage.mockRejectedValue(new Error('capture failed'));

    await pressControl('Share 1 Peter 5:7');
    await pressControl('Share picture');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
  });
});

describe('read aloud', () => {
  it('speaks the displayed translation', async () => {
    const app = await openVerseDetail('1PE 5:7');
    await pressControl('NLT', 'radio');

    await pressControl('Read the verse aloud');

    expect(app.speechSynthesizer.speakText).toHaveBeenCalledWith('Sample NLT text of 1 Peter 5:7');
  });

  it.each([
    ['Stop', () => pressControl('Stop reading the verse')],
    ['Back', () => pressControl('Back')],
    ['opening the reader', () => pressControl('Read the chapter')],
    ['a change of translation', () => pressControl('WEB', 'radio')],
    ['backgrounding', (app) => runAction(() => app.appLifecycle.setState('background'))],
  ])('stops on %s', async (_, interruptSpeech) => {
    const app = await openVerseDetail('1PE 5:7');
    holdSpeech(app);
    await pressControl('Read the verse aloud');

    await interruptSpeech(app);

    expect(app.speechSynthesizer.stopSpeech).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the speech fails', async () => {
    const app = await openVerseDetail('1PE 5:7');
    app.speechSynthesizer.speakText.mockRejectedValue(new Error('no voice is installed'));

    await pressControl('Read the verse aloud');

    expect(screen.getByText('This phone couldn’t read that aloud')).toBeOnTheScreen();
  });
});

describe('entries', () => {
  it('lists only the entries that received the verse', async () => {
    const entries = [
      buildEntryWithVerse('1PE 5:6-7', 'Received'),
      buildEntryWithVerse('PSA 23:1', 'Unrelated'),
    ];

    await openVerseDetail('1PE 5:7', createTestApp({ entries }));

    expect(screen.getByText('Received')).toBeOnTheScreen();
    expect(screen.queryByText('Unrelated')).toBeNull();
  });

  it('lists five more entries on each request', async () => {
    const entries = Array.from({ length: 12 }, () => buildEntryWithVerse('1PE 5:7', 'Received'));
    await openVerseDetail('1PE 5:7', createTestApp({ entries }));

    await pressControl('Show earlier check-ins');

    expect(screen.getAllByText('Received')).toHaveLength(10);
  });
});
