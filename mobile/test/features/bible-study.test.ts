import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { joinNotes } from '@faith-journal/domain/sync/joined-note';
import { fireEvent, screen } from '@testing-library/react-native';
import { getSavedVerse, unsaveVerse } from '../../src/state/saved-verses';
import { saveCheckIn } from '../app/check-in-steps';
import { createTestApp, enterText, pressControl, runAction } from '../app/render-app';
import { openBibleStudy } from '../app/verse-steps';
import { createSyncedDevice } from '../state/test-device';

const NOTE = 'Read this in the waiting room.';
const OVERLONG_NOTE = 'a'.repeat(1001);
const JOINED_NOTE = joinNotes('a'.repeat(700), 'b'.repeat(700));

function listReferences() {
  return screen
    .queryAllByRole('heading', { name: /\d:\d/ })
    .map((heading) => heading.props.children);
}

function fireCardEvent(eventName, event?) {
  const card = screen.getByRole('button', { name: /^1 Peter 5:7\. / });
  return runAction(() => fireEvent(card, eventName, event));
}

async function openNoteEditor(note = null) {
  const app = await openBibleStudy({ '1PE 5:7': note });
  await pressControl(/note (to|on) 1 Peter 5:7/);
  return app;
}

describe('list', () => {
  it('shows the empty state without saved verses', async () => {
    await openBibleStudy({});

    expect(screen.getByText('Save verses to build your study.')).toBeOnTheScreen();
  });

  it('opens the Verse of the Day from the empty state', async () => {
    await openBibleStudy({});

    await pressControl('Open today’s verse');

    expect(listReferences()).toEqual(['Isaiah 41:10']);
  });

  it('acceptance check 5: lists a verse saved on Recommendations', async () => {
    await createTestApp({ user: { aiConsent: 'granted' } }).startApp();
    await saveCheckIn('I keep imagining the worst.');

    await pressControl('Save Psalm 34:18');
    await pressControl('Done');
    await pressControl('Bible Study', 'tab');

    expect(listReferences()).toEqual(['Psalm 34:18']);
  });

  // Jest has no layout for a swipe to measure, so the browser test performs the gesture itself.
  const unsaveActions = [
    ['a swipe', () => fireCardEvent('swipeableOpen')],
    ['its bookmark', () => pressControl('Save 1 Peter 5:7')],
    [
      'the accessibility action',
      () => fireCardEvent('accessibilityAction', { nativeEvent: { actionName: 'unsave' } }),
    ],
  ];

  it.each(unsaveActions)('acceptance check 5: removes a verse by %s', async (_, removeVerse) => {
    const app = await openBibleStudy({ '1PE 5:7': null, 'PSA 23:1': null });

    await removeVerse();

    expect(listReferences()).toEqual(['Psalm 23:1']);
    expect(app.server.listSavedVerses()).toHaveLength(1);
  });

  it('asks for no confirmation to remove a verse without a note', async () => {
    const app = await openBibleStudy({ '1PE 5:7': null });

    await fireCardEvent('swipeableOpen');

    expect(app.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it.each(unsaveActions)('keeps a note when removal by %s is cancelled', async (_, removeVerse) => {
    const app = await openBibleStudy({ '1PE 5:7': NOTE });
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await removeVerse();

    expect(app.server.listSavedVerses()).toMatchObject([{ note: NOTE }]);
  });

  it('removes a verse with a note after confirmation', async () => {
    const app = await openBibleStudy({ '1PE 5:7': NOTE });
    app.dialogs.requestConfirmation.mockResolvedValue(true);

    await pressControl('Save 1 Peter 5:7');

    expect(app.server.listSavedVerses()).toEqual([]);
  });

  it('restores the note on Undo', async () => {
    const app = await openBibleStudy({ '1PE 5:7': NOTE });
    await fireCardEvent('swipeableOpen');

    await pressControl('Undo');

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(app.server.listSavedVerses()).toMatchObject([{ note: NOTE }]);
  });

  it.each([
    ['date', ['Psalm 23:1', '1 Peter 5:7', 'Genesis 1:1']],
    ['book', ['Genesis 1:1', 'Psalm 23:1', '1 Peter 5:7']],
  ])('sorts the verses by %s', async (order, expectedReferences) => {
    await openBibleStudy({ 'PSA 23:1': null, '1PE 5:7': null, 'GEN 1:1': null });

    await pressControl(new RegExp(order, 'i'), 'tab');

    expect(listReferences()).toEqual(expectedReferences);
  });

  it('mounts only the first rows of 150 verses', async () => {
    const notes = Array.from({ length: 150 }, (_, index) => [`PSA ${index + 1}:1`, null]);

    await openBibleStudy(Object.fromEntries(notes));

    expect(listReferences()).toContain('Psalm 1:1');
    expect(listReferences()).not.toContain('Psalm 40:1');
  });
});

describe('note', () => {
  it.each(['Save', 'Back'])('is saved on %s', async (label) => {
    const app = await openNoteEditor();
    await enterText('Your note', NOTE);

    await pressControl(label);

    expect(screen.getByLabelText(`Edit your note on 1 Peter 5:7. ${NOTE}`)).toBeOnTheScreen();
    expect(app.server.listSavedVerses()).toMatchObject([{ note: NOTE }]);
  });

  it('shows the Syncing chip when saved offline', async () => {
    const app = await openNoteEditor();
    app.network.setOffline(true);
    await enterText('Your note', NOTE);

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Syncing' })).toBeOnTheScreen();
  });

  it('marks its verse when the server rejects it', async () => {
    const app = await openNoteEditor();
    await enterText('Your note', NOTE);
    const error = {
      code: -32600,
      message: 'record.note is not valid',
      data: { code: 'BAD_REQUEST' },
    };
    jest.spyOn(app.server, 'handleRequest').mockReturnValueOnce({ error });

    await pressControl('Save');

    expect(screen.getByText(/couldn’t accept this verse’s note/)).toBeOnTheScreen();
  });

  it('is resumed after the app is killed', async () => {
    const app = await openNoteEditor();
    await enterText('Your note', NOTE);

    await app.restartApp();
    await pressControl('Bible Study', 'tab');
    await pressControl(/^Finish your note/);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
  });

  it('accepts 1,000 emoji', async () => {
    await openNoteEditor();

    await enterText('Your note', '🙏'.repeat(1000));

    expect(screen.getByText('1,000 of 1,000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('cannot be saved above 1,000 characters', async () => {
    await openNoteEditor();

    await enterText('Your note', OVERLONG_NOTE);

    expect(screen.getByRole('alert')).toHaveTextContent(/shorten this by 1 character\./);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is kept whole as a draft on Back above the limit', async () => {
    await openNoteEditor();
    await enterText('Your note', OVERLONG_NOTE);

    await pressControl('Back');
    await pressControl(/^Finish your note/);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(OVERLONG_NOTE);
  });

  it('is joined with a version that another device wrote meanwhile', async () => {
    const app = await openNoteEditor();
    await enterText('Your note', NOTE);
    app.server.seedSavedVerse({ ref: parseRefKey('1PE 5:7'), note: 'From the tablet' });
    await runAction(() => app.network.setOffline(false));

    await pressControl('Save');

    expect(app.server.listSavedVerses()).toMatchObject([
      { note: joinNotes('From the tablet', NOTE) },
    ]);
  });

  it('is explained when a join exceeds the limit', async () => {
    await openNoteEditor(JOINED_NOTE);

    expect(screen.getByText('Two versions, both kept')).toBeOnTheScreen();
  });

  it('shows no length error for an unchanged join', async () => {
    await openNoteEditor(JOINED_NOTE);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('stays on screen when storage fails', async () => {
    const app = await openNoteEditor();
    app.accountStores.getStore('test-user').setWriteLimit(0);
    app.dialogs.requestConfirmation.mockResolvedValue(false);
    await enterText('Your note', NOTE);

    await pressControl('Back');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be stored/);
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
  });

  it('is saved once storage recovers', async () => {
    const app = await openNoteEditor();
    const store = app.accountStores.getStore('test-user');
    store.setWriteLimit(0);
    await enterText('Your note', NOTE);

    store.setWriteLimit(Infinity);
    await pressControl('Save');

    expect(screen.getByLabelText(`Edit your note on 1 Peter 5:7. ${NOTE}`)).toBeOnTheScreen();
  });
});

describe('draft of a verse that another device unsaved', () => {
  async function openOrphanedDraft(otherNotesByRefKey = {}) {
    const app = await openBibleStudy({ '1PE 5:7': null, ...otherNotesByRefKey });
    await pressControl('Add a note to 1 Peter 5:7');
    await enterText('Your note', NOTE);
    const { account, runSync } = await createSyncedDevice(app.server);
    unsaveVerse(account, getSavedVerse(account, parseRefKey('1PE 5:7')));
    await runSync();
    await app.restartApp();
    await pressControl('Bible Study', 'tab');
    return app;
  }

  it.each([
    ['no other verse', {}],
    ['another verse', { 'PSA 23:1': null }],
  ])('opens in the editor when %s is saved', async (_, otherNotesByRefKey) => {
    await openOrphanedDraft(otherNotesByRefKey);

    await pressControl('Finish note on 1 Peter 5:7');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE);
  });

  it('saves the verse again when finished', async () => {
    const app = await openOrphanedDraft();
    await pressControl('Finish note on 1 Peter 5:7');

    await pressControl('Save');

    expect(app.server.listSavedVerses()).toMatchObject([{ note: NOTE }]);
  });

  it('is removed on Discard', async () => {
    await openOrphanedDraft();

    await pressControl('Discard draft on 1 Peter 5:7');

    expect(screen.queryByText(NOTE)).toBeNull();
  });

  it('is restored on Undo', async () => {
    await openOrphanedDraft();
    await pressControl('Discard draft on 1 Peter 5:7');

    await pressControl('Undo');

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });
});
