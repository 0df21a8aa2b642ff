import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { adjustMood, fillCheckIn, getEditor } from '../app/check-in-steps';
import { enterText, pressControl, renderApp } from '../app/render-app';

const DRAFT_NOTICE_LABEL = /^Continue your/;

let app;

beforeEach(async () => {
  app = await renderApp({ entries: [buildEntry({ text: 'Original' })] });
});

function listDraftKeys() {
  const keys = app.accountStores.getStore('test-user').getAllKeys();
  return keys.filter((key) => key.startsWith('draft/'));
}

describe('a new check-in', () => {
  it('appears on Home after the modal closes', async () => {
    await fillCheckIn('Half a thought');

    await pressControl('Close');

    expect(
      screen.getByRole('button', { name: 'Continue your check-in. Today · Half a thought' }),
    ).toBeOnTheScreen();
  });

  it('resumes at its text after a restart', async () => {
    await fillCheckIn('Half a thought');

    await app.restartApp();
    await pressControl(DRAFT_NOTICE_LABEL);

    expect(getEditor()).toHaveDisplayValue('Half a thought');
  });

  it('resumes at its tags when it has no text', async () => {
    await pressControl('Check in again');
    await pressControl('Continue');
    await pressControl('Tired', 'checkbox');
    await pressControl('Close');

    await pressControl(DRAFT_NOTICE_LABEL);

    expect(screen.getByRole('checkbox', { name: 'Tired' })).toBeChecked();
  });

  it('leaves no draft when only the slider moved', async () => {
    await pressControl('Check in again');
    await adjustMood(1);

    await pressControl('Close');

    expect(listDraftKeys()).toEqual([]);
  });

  it('leaves no draft after a confirmed discard', async () => {
    await fillCheckIn('Never mind');

    await pressControl('Discard draft');

    expect(listDraftKeys()).toEqual([]);
  });

  it('keeps its draft after a cancelled discard', async () => {
    app.dialogs.requestConfirmation.mockResolvedValue(false);
    await fillCheckIn('Keep this');

    await pressControl('Discard draft');

    expect(listDraftKeys()).toHaveLength(1);
  });

  it('stays open when the user declines to lose text that storage refused', async () => {
    app.dialogs.requestConfirmation.mockResolvedValue(false);
    app.accountStores.getStore('test-user').setWriteLimit(0);
    await fillCheckIn('Only in memory');

    await pressControl('Close');

    expect(getEditor()).toHaveDisplayValue('Only in memory');
  });
});

describe('an edit', () => {
  beforeEach(async () => {
    await pressControl(/Original/);
    await pressControl(/^Edit/);
    await enterText('Journal entry', 'Edited');
  });

  it('replaces the text of its entry', async () => {
    await pressControl('Save');

    expect(app.server.listEntries()).toMatchObject([{ text: 'Edited' }]);
  });

  it('returns to Entry Detail after Save', async () => {
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Edit/ })).toBeOnTheScreen();
  });

  it('appears on Home after a restart', async () => {
    await app.restartApp();

    expect(screen.getByRole('button', { name: /^Continue your edit/ })).toBeOnTheScreen();
  });

  it('shows the safety card when saved after resuming from Home', async () => {
    await enterText('Journal entry', 'I want to end my life.');
    await app.restartApp();
    await pressControl(DRAFT_NOTICE_LABEL);

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'You are not alone' })).toBeOnTheScreen();
  });

  it('leaves no draft when its change is undone', async () => {
    await enterText('Journal entry', 'Original');

    await pressControl('Close');

    expect(listDraftKeys()).toEqual([]);
  });
});
