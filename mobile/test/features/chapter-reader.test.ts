import { screen } from '@testing-library/react-native';
import { createTestApp, pressControl } from '../app/render-app';
import { openBibleStudy, openVerseDetail } from '../app/verse-steps';

async function openReader(refKey, app = createTestApp()) {
  await openVerseDetail(refKey, app);
  await pressControl('Read the chapter');
}

async function pickNewTestamentChapter(book, chapter) {
  await pressControl(/^New/, 'tab');
  await pressControl(new RegExp(`^${book}, `));
  await pressControl(`${book} ${chapter}`);
}

describe('text', () => {
  it('uses the KJV when the setting is a licensed translation', async () => {
    await openReader('PSA 23:4', createTestApp({ user: { translation: 'ESV' } }));

    expect(screen.getByText('The LORD is my shepherd; I shall not want.')).toBeOnTheScreen();
  });

  it('keeps the WEB when paging', async () => {
    await openReader('PSA 24:1');

    await pressControl('WEB', 'tab');
    await pressControl('Previous chapter');

    expect(screen.getByText(/is my shepherd.+I shall lack nothing/)).toBeOnTheScreen();
  });

  it('explains a verse that the WEB omits', async () => {
    await openReader('ACT 24:6');

    await pressControl('WEB', 'tab');

    expect(screen.getByLabelText(/^Verse 7\. The WEB leaves out this verse/)).toBeOnTheScreen();
  });
});

describe('selected verse', () => {
  it('is marked once it is saved', async () => {
    await openReader('PSA 23:4');

    await pressControl(/^Verse 2\./);
    await pressControl('Save Psalm 23:2');

    expect(screen.getByLabelText(/^Verse 2, saved\./)).toBeOnTheScreen();
  });

  it('opens in Verse Detail', async () => {
    await openReader('PSA 23:4');

    await pressControl(/^Verse 2\./);
    await pressControl('Open Psalm 23:2');

    expect(screen.getByRole('heading', { name: 'Psalm 23:2' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('pages into the next book', async () => {
    await openReader('MAL 4:2');

    await pressControl('Next chapter');

    expect(screen.getByRole('heading', { name: 'Matthew 1' })).toBeOnTheScreen();
  });

  it('pages when storage is full', async () => {
    const app = createTestApp();
    await openReader('JON 2:2', app);
    app.accountStores.getStore('test-user').setWriteLimit(0);
    const warn = jest.mocked(console.warn).mockImplementationOnce(() => undefined);

    await pressControl('Next chapter');
    warn.mockClear();

    expect(screen.getByRole('heading', { name: 'Jonah 3' })).toBeOnTheScreen();
  });

  it('disables "Next chapter" on the last chapter', async () => {
    await openReader('REV 22:21');

    expect(screen.getByRole('button', { name: 'Next chapter' })).toBeDisabled();
  });

  it('resumes the last picked chapter from Bible Study', async () => {
    await openBibleStudy({});
    await pressControl('Read the Bible');
    await pickNewTestamentChapter('Titus', 2);
    await pressControl('Back');

    await pressControl('Read the Bible');

    expect(screen.getByRole('heading', { name: 'Titus 2' })).toBeOnTheScreen();
  });

  it.each([
    ['paging', ['Next chapter', 'Next chapter']],
    ['picking', ['Jonah 2, choose another chapter', 'Jonah 3']],
    ['reading the chapter of another verse', [/^Verse 1\./, 'Open Jonah 2:1', 'Read the chapter']],
  ])('leaves the reader with one Back after %s', async (_, labels) => {
    await openReader('JON 2:2');
    for (const label of labels) await pressControl(label);

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Jonah 2:2' })).toBeOnTheScreen();
  });
});
