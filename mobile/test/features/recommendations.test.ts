import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { screen } from '@testing-library/react-native';
import { adjustMood, continueToTextStep, saveCheckIn } from '../app/check-in-steps';
import { advanceTime, enterText, pressControl, renderApp, runAction } from '../app/render-app';
import { MODEL_RECOMMENDATIONS } from '../fakes/server-jobs';

const TEXT = 'Still waiting on the results.';
const SELF_HARM_TEXT = 'I want to end my life.';
const FAILURE_MESSAGE = "Verses will appear once you're online";
const AI_NOTE = /Reasons written by AI/;
const CONSENT_TEXT = /Anthropic’s Claude/;

let app;

async function fillAnxiousCheckIn() {
  await pressControl('Check in');
  await adjustMood(-2);
  await continueToTextStep(['Anxious']);
  await enterText('Journal entry', TEXT);
}

function listSaveToggles() {
  return screen.queryAllByRole('button', { name: /^Save .+ \d+:\d+/ });
}

function expectModelVerses() {
  for (const { ref, reason } of MODEL_RECOMMENDATIONS) {
    expect(screen.getByRole('heading', { name: formatRef(ref) })).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  }
}

describe('with consent', () => {
  beforeEach(async () => {
    app = await renderApp({ user: { aiConsent: 'granted' } });
  });

  it('acceptance check 2: uploads the check-in as entered', async () => {
    await fillAnxiousCheckIn();

    await pressControl('Save');

    expect(app.server.listEntries()).toMatchObject([{ mood: 3, tags: ['anxious'], text: TEXT }]);
  });

  it('acceptance check 2: shows three references with reasons', async () => {
    await fillAnxiousCheckIn();

    await pressControl('Save');

    expectModelVerses();
  });

  it('acceptance check 2: lists the entry on Home after Done', async () => {
    await saveCheckIn(TEXT);

    await pressControl('Done');

    expect(screen.getByRole('button', { name: `Okay, 9:00 AM. ${TEXT}` })).toBeOnTheScreen();
  });

  it('acceptance check 6: keeps an offline entry as pending', async () => {
    app.network.setOffline(true);

    await saveCheckIn(TEXT);
    await app.restartApp();
    await runAction(() => app.network.setOffline(false));

    expect(app.server.listInputs('entries.create')).toMatchObject([
      { entry: { text: TEXT, recState: 'pending' } },
    ]);
  });

  it('acceptance check 6: shows the verses after reconnecting', async () => {
    app.network.setOffline(true);
    await saveCheckIn(TEXT);

    await runAction(() => app.network.setOffline(false));

    expectModelVerses();
  });

  it('shows the failure message while offline', async () => {
    app.network.setOffline(true);

    await saveCheckIn(TEXT);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it("shows the matcher's verses while offline", async () => {
    app.network.setOffline(true);

    await saveCheckIn(TEXT);

    expect(screen.getByRole('heading', { name: 'In the meantime' })).toBeOnTheScreen();
    expect(listSaveToggles()).toHaveLength(3);
  });

  it('recovers from a model failure on Retry', async () => {
    app.server.setModelFailing(true);
    await saveCheckIn(TEXT);
    app.server.setModelFailing(false);

    await pressControl('Retry');

    expectModelVerses();
  });

  it('rotates the loading message', async () => {
    app.server.setJobsHeld(true);
    await saveCheckIn(TEXT);

    await advanceTime(3000);

    expect(screen.getByRole('progressbar')).toHaveTextContent('Take a slow breath…');
  });

  it('announces verses that arrive after loading', async () => {
    app.server.setJobsHeld(true);
    await saveCheckIn(TEXT);

    await runAction(() => app.server.setJobsHeld(false), 3000);

    expect(app.accessibility.announceMessage).toHaveBeenLastCalledWith('Your verses are ready');
  });

  it('shows the safety card while the verses load', async () => {
    app.server.setJobsHeld(true);

    await saveCheckIn(SELF_HARM_TEXT);

    expect(screen.getByRole('heading', { name: 'You are not alone' })).toBeOnTheScreen();
  });

  it('announces the safety card before the verses', async () => {
    await saveCheckIn(SELF_HARM_TEXT);

    const messages = app.accessibility.announceMessage.mock.calls.join(' ');
    expect(messages).toMatch(/You are not alone.*Finding verses/);
  });

  it('says that the reasons were written by AI', async () => {
    await saveCheckIn(TEXT);

    expect(screen.getByText(AI_NOTE)).toBeOnTheScreen();
  });

  it('shows verses once words are added to an empty entry', async () => {
    await saveCheckIn('');

    await pressControl('Add a few words');
    await enterText('Journal entry', TEXT);
    await pressControl('Save');

    expectModelVerses();
  });
});

describe('before consent', () => {
  beforeEach(async () => {
    app = await renderApp();
  });

  it("shows the model's verses after the user agrees", async () => {
    await saveCheckIn(TEXT);

    await pressControl('Use AI');

    expectModelVerses();
  });

  it('shows three verses after the user declines', async () => {
    await saveCheckIn(TEXT);

    await pressControl('Don’t use AI');

    expect(listSaveToggles()).toHaveLength(3);
  });

  it('omits the AI note after the user declines', async () => {
    await saveCheckIn(TEXT);

    await pressControl('Don’t use AI');

    expect(screen.queryByText(AI_NOTE)).toBeNull();
  });

  it('keeps the entry from the model after the user declines', async () => {
    await saveCheckIn(TEXT);

    await pressControl('Don’t use AI');

    expect(app.server.listEntries()).toMatchObject([{ isModelEligible: false }]);
  });

  it('names the provider in the question', async () => {
    await saveCheckIn(TEXT);

    expect(screen.getByText(CONSENT_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['self-harm language', SELF_HARM_TEXT],
    ['abuse language', 'My husband hit me again last night.'],
    ['nothing to send', ''],
  ])('does not ask after an entry with %s', async (_description, text) => {
    await saveCheckIn(text);

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.queryByText(CONSENT_TEXT)).toBeNull();
  });

  it('does not ask later on a day with self-harm language', async () => {
    await saveCheckIn(SELF_HARM_TEXT);
    await pressControl('Done');

    await saveCheckIn(TEXT);

    expect(screen.queryByText(CONSENT_TEXT)).toBeNull();
  });
});

it('finds verses on request for an entry that has none', async () => {
  await renderApp({ entries: [buildEntry({ text: 'Imported' })] });
  await pressControl(/Imported/);

  await pressControl('Find verses');

  expect(listSaveToggles()).toHaveLength(3);
});

it('shows a reason with a curly apostrophe', async () => {
  const recommendations = [{ ...MODEL_RECOMMENDATIONS[0], reason: "God's peace is near." }];
  await renderApp({ entries: [buildEntry({ text: TEXT, recommendations })] });

  await pressControl(new RegExp(TEXT));

  expect(screen.getByText('God’s peace is near.')).toBeOnTheScreen();
});
