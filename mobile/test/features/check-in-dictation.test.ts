import { fireEvent, screen } from '@testing-library/react-native';
import { fillCheckIn, getEditor } from '../app/check-in-steps';
import { enterText, pressControl, renderApp, runAction } from '../app/render-app';

const TIP_LABEL = /Allow in Settings/;

let app;

beforeEach(async () => {
  app = await renderApp();
  await fillCheckIn('I feel today');
});

function emitTranscript(transcript) {
  return runAction(() => app.speechRecognizer.emitTranscript(transcript), 0);
}

function selectText(start, end) {
  fireEvent(getEditor(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

/** Returns a function that emits the final transcript, which on a phone arrives after stop(). */
async function startDictationWithDeferredEnd() {
  const { startRecognition, endRecognition } = app.speechRecognizer;
  const startFakeRecognition = startRecognition.getMockImplementation();
  startRecognition.mockImplementationOnce((options, listener) => ({
    ...startFakeRecognition(options, listener),
    stop: jest.fn(),
  }));
  await pressControl('Dictate');
  return async (transcript) => {
    await emitTranscript(transcript);
    await runAction(() => endRecognition(null));
  };
}

describe('insertion', () => {
  it('shows the latest transcript at the cursor', async () => {
    selectText(6, 6);
    await pressControl('Dictate');

    await emitTranscript('small');
    await emitTranscript('small and tired');

    expect(getEditor()).toHaveDisplayValue('I feel small and tired today');
  });

  it('keeps selected text', async () => {
    selectText(2, 6);
    await pressControl('Dictate');

    await emitTranscript('small');

    expect(getEditor()).toHaveDisplayValue('I feel small today');
  });

  it('continues after the previous dictation', async () => {
    selectText(6, 6);
    await pressControl('Dictate');
    await emitTranscript('small');
    await pressControl('Stop dictation');

    await pressControl('Dictate');
    await emitTranscript('again');

    expect(getEditor()).toHaveDisplayValue('I feel small again today');
  });
});

describe('ending', () => {
  it.each([
    ['interrupted', /was interrupted/],
    ['transient', /try again/],
    ['unavailable', /isn’t available/],
  ])('explains the failure "%s"', async (failure, expectedMessage) => {
    await pressControl('Dictate');

    await runAction(() => app.speechRecognizer.endRecognition(failure));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the last transcript after a failure', async () => {
    await pressControl('Dictate');
    await emitTranscript('went well');

    await runAction(() => app.speechRecognizer.endRecognition('interrupted'));

    expect(getEditor()).toHaveDisplayValue('I feel today went well');
  });

  it('ignores a transcript that follows typing', async () => {
    const emitFinalTranscript = await startDictationWithDeferredEnd();
    await emitTranscript('went');

    await enterText('Journal entry', 'I feel today went by');
    await emitFinalTranscript('went well');

    expect(getEditor()).toHaveDisplayValue('I feel today went by');
  });

  it('stops listening in the background', async () => {
    await pressControl('Dictate');
    const indicator = screen.getByText('Listening…');

    await runAction(() => app.appLifecycle.setState('background'));
    await runAction(() => app.appLifecycle.setState('active'));

    expect(indicator).not.toBeOnTheScreen();
  });

  it('saves a transcript that arrives after Save', async () => {
    const emitFinalTranscript = await startDictationWithDeferredEnd();

    await pressControl('Save');
    await emitFinalTranscript('went well');

    expect(app.server.listEntries()).toMatchObject([{ text: 'I feel today went well' }]);
  });

  it('keeps a transcript that arrives after leaving the step', async () => {
    const emitFinalTranscript = await startDictationWithDeferredEnd();

    await pressControl('Back');
    await emitFinalTranscript('went well');
    await pressControl('Continue');

    expect(getEditor()).toHaveDisplayValue('I feel today went well');
  });

  it('keeps a transcript that arrives after Close in the draft', async () => {
    const emitFinalTranscript = await startDictationWithDeferredEnd();

    await pressControl('Close');
    await emitFinalTranscript('went well');

    expect(screen.getByText('Today · I feel today went well')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it('keeps recognition on the device when that is assured', async () => {
    await pressControl('Dictate');

    expect(app.speechRecognizer.startRecognition.mock.lastCall[0]).toEqual({ isOnDevice: true });
  });

  it('does not listen when the user declines off-device recognition', async () => {
    app.speechRecognizer.isOnDeviceAssured.mockResolvedValue(false);
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Dictate');

    expect(app.speechRecognizer.startRecognition).not.toHaveBeenCalled();
  });

  it('remembers that off-device recognition is allowed', async () => {
    app.speechRecognizer.isOnDeviceAssured.mockResolvedValue(false);

    for (const label of ['Dictate', 'Stop dictation', 'Dictate']) await pressControl(label);

    expect(app.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('does not listen when the step was left during start-up', async () => {
    let resolveCheck;
    app.speechRecognizer.isOnDeviceAssured.mockReturnValue(
      new Promise((resolve) => (resolveCheck = resolve)),
    );
    await pressControl('Dictate');

    await pressControl('Back');
    await runAction(() => resolveCheck(true));

    expect(app.speechRecognizer.startRecognition).not.toHaveBeenCalled();
  });
});

it('shows the settings tip after a refusal that Android reports as undetermined', async () => {
  app.speechRecognizer.setPromptAnswer('undetermined');

  await pressControl('Dictate');

  expect(screen.getByRole('link', { name: TIP_LABEL })).toBeOnTheScreen();
});

it('shows the settings tip when a request finds the permission withdrawn', async () => {
  app.speechRecognizer.setPermission('granted');
  await runAction(() => app.appLifecycle.setState('active'));
  app.speechRecognizer.setPermission('denied');

  await pressControl('Dictate');

  expect(screen.getByRole('link', { name: TIP_LABEL })).toBeOnTheScreen();
});

describe('with permission denied', () => {
  beforeEach(async () => {
    app.speechRecognizer.setPromptAnswer('denied');
    await pressControl('Dictate');
  });

  it('acceptance check 11: shows the settings tip beside a disabled button', () => {
    expect(screen.getByRole('button', { name: 'Dictate' })).toBeDisabled();
    expect(screen.getByRole('link', { name: TIP_LABEL })).toBeOnTheScreen();
  });

  it('opens system settings from the tip', async () => {
    await pressControl(TIP_LABEL, 'link');

    expect(app.externalLinks.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('enables the button when the user returns having allowed it', async () => {
    await runAction(() => app.appLifecycle.setState('background'));
    app.speechRecognizer.setPermission('granted');

    await runAction(() => app.appLifecycle.setState('active'));

    expect(screen.getByRole('button', { name: 'Dictate' })).toBeEnabled();
  });
});
