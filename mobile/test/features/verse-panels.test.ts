import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Scene } from '../../src/ui/scene';
import { advanceTime, createTestApp, pressControl, runAction } from '../app/render-app';
import { createConsentingApp, holdSpeech, openVerseDetail } from '../app/verse-steps';

const KJV_TEXT = 'Casting all your care upon him; for he careth for you.';
const STORY_OPENING = 'Amara walked to the harbor before dawn.';
const STUDY_QUESTION = 'Where do you need strength today?';

function openStory(app = createConsentingApp()) {
  return openVerseDetail('1PE 5:7', app);
}

function createAppWithEarlierStory(refKey) {
  const app = createConsentingApp();
  const key = { localDate: '2027-01-02', ref: parseRefKey(refKey), kind: 'story' };
  app.server.seedGeneratedText({
    ...key,
    state: 'ready',
    text: 'An earlier story.',
    settingIndex: 8,
  });
  return app;
}

async function openGuidedPrayer() {
  const app = await openStory();
  await pressControl('Prayer', 'tab');
  await pressControl('Pray step by step');
  return app;
}

describe('panels', () => {
  it('requests each text once, when its panel first opens', async () => {
    const app = await openStory();

    await pressControl('Study', 'tab');
    await pressControl('Story', 'tab');

    expect(app.server.listInputs('generatedTexts.ensure')).toMatchObject([
      { kind: 'story' },
      { kind: 'study' },
    ]);
  });

  it('renders the placeholder as the passage in the selected translation', async () => {
    await openStory();

    await pressControl('ESV', 'radio');

    expect(screen.getAllByText('Sample ESV text of 1 Peter 5:7')).toHaveLength(2);
  });

  it('speaks the story with the passage in it', async () => {
    const app = await openStory();

    await pressControl('Read the story aloud');

    expect(app.speechSynthesizer.speakText).toHaveBeenCalledWith(
      expect.stringContaining(`${STORY_OPENING}\n${KJV_TEXT}`),
    );
  });

  it.each([
    ['another verse on the scene of its story', '1PE 5:7', 8],
    ['the Verse of the Day on the scene of today', 'ISA 41:10', 0],
  ])('shows %s', async (_, refKey, expectedIndex) => {
    await openVerseDetail(refKey, createAppWithEarlierStory(refKey));

    expect(screen.UNSAFE_getAllByType(Scene).at(-1).props.settingIndex).toBe(expectedIndex);
  });

  it('shows a skeleton while the text is generated', async () => {
    const app = createConsentingApp();
    app.server.setJobsHeld(true);

    await openStory(app);

    expect(screen.getByRole('progressbar', { name: 'Preparing your story…' })).toBeOnTheScreen();
  });

  it('acceptance check 9: shows the story on Retry once the model recovers', async () => {
    const app = createConsentingApp();
    app.server.setModelFailing(true);
    await openStory(app);
    expect(screen.getByText("Couldn't prepare this today")).toBeOnTheScreen();

    app.server.setModelFailing(false);
    await pressControl('Retry');

    expect(screen.getByText(STORY_OPENING)).toBeOnTheScreen();
  });

  it('shows a cached text after an offline restart', async () => {
    const app = await openStory();
    app.network.setOffline(true);

    await app.restartApp();
    await pressControl('Bible Study', 'tab');
    await pressControl(/^1 Peter 5:7\. /);

    expect(screen.getByText(STORY_OPENING)).toBeOnTheScreen();
  });

  it('replaces the offline message on reconnecting', async () => {
    const app = await openStory();
    app.network.setOffline(true);
    await pressControl('Study', 'tab');
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await runAction(() => app.network.setOffline(false));
    await advanceTime(1000);

    expect(screen.getByText(STUDY_QUESTION)).toBeOnTheScreen();
  });
});

describe('consent', () => {
  it.each([
    ['unset', 'A story for this verse'],
    ['declined', 'AI is turned off'],
  ])('requests no text while consent is %s', async (aiConsent, expectedTitle) => {
    const app = await openStory(createTestApp({ user: { aiConsent } }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(app.server.listInputs('generatedTexts.ensure')).toEqual([]);
  });

  it.each([
    ['Turn on AI', 'button', 'A mountain village · A story written by AI'],
    ['Study', 'tab', 'A study written by AI'],
  ])('generates the text after consent requested by "%s"', async (name, role, expectedCredit) => {
    await openStory(createTestApp());

    await pressControl(name, role);
    await pressControl('Use AI');

    expect(screen.getByText(expectedCredit)).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  it('replaces the reported text', async () => {
    await openStory(createAppWithEarlierStory('1PE 5:7'));

    await pressControl('Report this story');

    expect(screen.queryByText('An earlier story.')).toBeNull();
    expect(screen.getByText(STORY_OPENING)).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const app = await openStory();
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl('Report this story');

    expect(app.server.listInputs('generatedTexts.report')).toEqual([]);
  });

  it('shows an error while offline', async () => {
    const app = await openStory();
    app.network.setOffline(true);

    await pressControl('Report this story');

    expect(screen.getByText(/Your report couldn’t be sent/)).toBeOnTheScreen();
  });
});

describe('guided prayer', () => {
  it('shows one step at a time', async () => {
    await openGuidedPrayer();

    await pressControl('Next');
    await pressControl('Next');

    expect(screen.getByText('Lord, here is what I am carrying.')).toBeOnTheScreen();
    expect(screen.queryByText('Take a slow breath.')).toBeNull();
  });

  it('returns to the passage with "Previous step"', async () => {
    await openGuidedPrayer();
    await pressControl('Next');

    await pressControl('Previous step');

    expect(screen.getByText(KJV_TEXT)).toBeOnTheScreen();
  });

  it('closes on Amen', async () => {
    await openGuidedPrayer();

    for (const label of ['Next', 'Next', 'Next', 'Amen']) await pressControl(label);

    expect(screen.getByRole('button', { name: 'Pray step by step' })).toBeOnTheScreen();
  });

  it('speaks each step while read aloud is on', async () => {
    const app = await openGuidedPrayer();

    for (const label of ['Read aloud', 'Next', 'Read aloud', 'Next']) await pressControl(label);

    expect(app.speechSynthesizer.speakText.mock.calls).toEqual([
      [KJV_TEXT],
      ['Take a slow breath.'],
    ]);
  });

  it('stops speaking on Close', async () => {
    const app = await openGuidedPrayer();
    holdSpeech(app);
    await pressControl('Read aloud');

    await pressControl('Close');

    expect(app.speechSynthesizer.stopSpeech).toHaveBeenCalledTimes(1);
  });

  it('prompts an exhale after four seconds', async () => {
    await openGuidedPrayer();

    await advanceTime(4000);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  it.each([
    { isReduceMotionEnabled: false, isScaled: true },
    { isReduceMotionEnabled: true, isScaled: false },
  ])(
    'scales the breathing guide unless motion is reduced: %j',
    async ({ isReduceMotionEnabled, isScaled }) => {
      const app = await openGuidedPrayer();

      await runAction(() => app.accessibility.setReduceMotion(isReduceMotionEnabled));

      const [{ scale }] = getAnimatedStyle(screen.getByLabelText(/^Breathing guide/)).transform;
      expect(scale < 1).toBe(isScaled);
    },
  );
});
