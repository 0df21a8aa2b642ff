import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { joinNotes } from '@faith-journal/domain/sync/joined-note';
import { screen } from '@testing-library/react-native';
import { getSavedVerse, unsaveVerse } from '../../src/state/saved-verses';
import { enterText, pressControl, runAction } from '../app/render-app';
import { openBibleStudy } from '../app/verse-steps';
import { createSyncedDevice } from '../state/test-device';

const NOTE = 'Read this in the waiting room.';
const OVERLONG_NOTE = 'a'.repeat(1001);
const JOINED_NOTE = joinNotes('a'.repeat(700), 'b'.repeat(700));

async function openNoteEditor(note = null) {
  const app = await openBibleStudy({ '1PE 5:7': note });
  await pressControl(/note (to|on) 1 Peter 5:7/);
  return app;
}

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
