import { chooseWritingPrompt } from '@faith-journal/domain/entries/writing-prompts';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  adjustMood,
  continueToTextStep,
  fillCheckIn,
  getEditor,
  getMoodSlider,
  saveCheckIn,
} from '../app/check-in-steps';
import { createTestApp, pressControl, renderApp, runAction, enterText } from '../app/render-app';

const TODAY = '2027-01-09';

async function openCheckIn(time = '2027-01-09T15:00:00Z') {
  const app = createTestApp();
  app.clock.setCurrentTime(time);
  await app.startApp();
  await pressControl('Check in');
  return app;
}

/** Each position is a fraction of the window's width. */
function dragSlider(positions) {
  const events = positions.map((fraction) => ({ x: fraction * Dimensions.get('window').width }));
  return runAction(() => fireGestureHandler(getByGestureTestId('mood-slider'), events));
}

function setKeyboardVisible(isVisible) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
}

afterEach(() => setKeyboardVisible(false));

describe('mood step', () => {
  it.each([
    [-2, 'Struggling, 3 of 10'],
    [6, 'Overflowing, 10 of 10'],
  ])('speaks the value after %d screen-reader steps as "%s"', async (stepCount, text) => {
    await openCheckIn();

    await adjustMood(stepCount);

    expect(getMoodSlider()).toHaveAccessibilityValue({ text });
  });

  it('plays one haptic tick per value during a drag', async () => {
    const app = await openCheckIn();

    await dragSlider([0, 0.01, 0.13, 0.14, 0.23]);

    expect(app.haptics.playSelection).toHaveBeenCalledTimes(3);
  });

  it('saves under the date that the user picks', async () => {
    const app = await openCheckIn();

    await enterText('Date', '2026-12-25');
    await continueToTextStep();
    await pressControl('Save');

    expect(app.server.listEntries()).toMatchObject([{ localDate: '2026-12-25' }]);
  });

  it('sets yesterday in one tap at 03:59', async () => {
    await openCheckIn('2027-01-09T09:59:00Z');

    await pressControl('Yesterday', 'checkbox');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-08');
  });

  it('does not offer yesterday from 04:00', async () => {
    await openCheckIn('2027-01-09T10:00:00Z');

    expect(screen.queryByRole('checkbox', { name: 'Yesterday' })).toBeNull();
  });
});

describe('tags step', () => {
  it.each([
    [-1, 'Anxious'],
    [0, 'Reflective'],
    [2, 'Grateful'],
  ])('starts the list after %d mood steps with %s', async (stepCount, expectedLabel) => {
    await openCheckIn();
    await adjustMood(stepCount);

    await pressControl('Continue');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(expectedLabel);
  });

  it('leaves only the chosen tags enabled at five', async () => {
    await openCheckIn();
    await pressControl('Continue');

    for (const label of ['Sad', 'Hurt', 'Numb', 'Tired', 'Loved'])
      await pressControl(label, 'checkbox');

    expect(screen.getAllByRole('checkbox', { disabled: true, checked: false })).toHaveLength(19);
    expect(screen.getAllByRole('checkbox', { disabled: false, checked: true })).toHaveLength(5);
  });

  it('clears a tag on its second press', async () => {
    await openCheckIn();
    await pressControl('Continue');
    await pressControl('Sad', 'checkbox');

    await pressControl('Sad', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Sad' })).not.toBeChecked();
  });

  it('selects five of six tags that are pressed before a render', async () => {
    await openCheckIn();
    await pressControl('Continue');
    const chips = screen.getAllByRole('checkbox').slice(0, 6);

    await runAction(() => chips.forEach((chip) => fireEvent.press(chip)));

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  });
});

describe('text step', () => {
  it('offers another prompt for the chosen mood', async () => {
    await openCheckIn();
    await adjustMood(-2);
    await continueToTextStep();

    await pressControl(/^Writing prompt/);

    const expectedPrompt = chooseWritingPrompt({ mood: 3, localDate: TODAY }, TODAY, 1);
    expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
  });

  it('shows no counter far from the limit', async () => {
    await renderApp();

    await fillCheckIn('a'.repeat(4499));

    expect(screen.queryByText(/of 5,000/)).toBeNull();
  });

  it('counts code points near the limit', async () => {
    await renderApp();

    await fillCheckIn('🙏'.repeat(4500));

    expect(screen.getByText('4,500 of 5,000 characters')).toBeOnTheScreen();
  });

  it('hides the heading while the keyboard is open', async () => {
    setKeyboardVisible(true);
    await renderApp();

    await fillCheckIn('Half a thought');

    expect(screen.queryByRole('heading')).toBeNull();
  });

  it("returns to the tags step on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await fillCheckIn('Half a thought');

    await runAction(() => addListener.mock.calls.findLast(([, listener]) => listener()));

    expect(screen.getByRole('heading', { name: 'Name the feeling' })).toBeOnTheScreen();
  });
});

describe('on an earlier date', () => {
  const localDate = '2027-01-07';

  beforeEach(async () => {
    await openCheckIn();
    await enterText('Date', localDate);
  });

  it('asks for the mood in the past tense', () => {
    expect(screen.getByRole('heading', { name: /^How was your heart/ })).toBeOnTheScreen();
  });

  it('asks for the text in the past tense', async () => {
    await continueToTextStep();

    expect(screen.getByRole('heading', { name: 'How was that day?' })).toBeOnTheScreen();
  });

  it('offers a prompt about that day', async () => {
    await continueToTextStep();

    const expectedPrompt = chooseWritingPrompt({ mood: 5, localDate }, TODAY, 0);
    expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
  });

  it('refers to that day above the verses', async () => {
    await continueToTextStep();

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Words for that day' })).toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('accepts exactly 5,000 characters', async () => {
    const app = await renderApp();
    const text = '🙏'.repeat(5000);

    await saveCheckIn(text);

    expect(app.server.listEntries()).toMatchObject([{ text }]);
  });

  it('says by how much a text exceeds the limit', async () => {
    await renderApp();

    await saveCheckIn('a'.repeat(5012));

    expect(screen.getByRole('alert')).toHaveTextContent(/12 characters over the 5,000 limit/);
  });

  it('does not truncate a text that exceeds the limit', async () => {
    await renderApp();
    const text = 'a'.repeat(5012);

    await saveCheckIn(text);

    expect(getEditor()).toHaveDisplayValue(text);
  });

  it('makes one entry on a double tap', async () => {
    const app = await renderApp();
    await fillCheckIn('Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(app.server.listEntries()).toMatchObject([{ text: 'Once', writeIds: { length: 1 } }]);
  });
});

describe('Save with failing storage', () => {
  beforeEach(async () => {
    const app = await renderApp();
    await fillCheckIn('The disk is full');
    app.accountStores.getStore('test-user').setWriteLimit(0);
  });

  it('reports the failure', async () => {
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be stored/);
  });

  it('keeps the text in the editor', async () => {
    await pressControl('Save');

    expect(getEditor()).toHaveDisplayValue('The disk is full');
  });
});
