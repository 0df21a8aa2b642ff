import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { getMoodSlider, saveCheckIn } from '../app/check-in-steps';
import { createTestApp, pressControl, renderApp, runAction } from '../app/render-app';

const MINUTE_MS = 60_000;

function buildDailyEntries(dayNumbers) {
  return dayNumbers.map((day) => buildEntry({ localDate: `2027-01-0${day}`, text: `Day ${day}` }));
}

describe('check-in state', () => {
  it('offers a check-in while today has no entry', async () => {
    await renderApp({ entries: buildDailyEntries([8]) });

    expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('opens the check-in from the row of faces', async () => {
    await renderApp();

    await pressControl('How is your heart today?');

    expect(getMoodSlider()).toBeOnTheScreen();
  });

  it('shows the mood of the latest entry of today', async () => {
    await renderApp({
      entries: [
        buildEntry({ mood: 8, createdAt: '2027-01-09T14:00:00.000Z' }),
        buildEntry({ mood: 2, createdAt: '2027-01-09T13:00:00.000Z' }),
      ],
    });

    expect(screen.getByText('Today: Very good')).toBeOnTheScreen();
  });

  it('shows the streak', async () => {
    await renderApp({ entries: buildDailyEntries([5, 7, 8, 9]) });

    expect(screen.getByText('3 days in a row')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it.each([
    ['2027-01-09T08:00:00Z', 'Peace to you'],
    ['2027-01-09T15:00:00Z', 'Good morning'],
    ['2027-01-09T18:00:00Z', 'Good afternoon'],
    ['2027-01-10T02:00:00Z', 'Good evening'],
  ])('greets a user in Chicago at %s with "%s"', async (time, greeting) => {
    const app = createTestApp();
    app.clock.setCurrentTime(time);

    await app.startApp();

    expect(screen.getByRole('heading', { name: greeting })).toBeOnTheScreen();
  });
});

describe('Recent Journey', () => {
  it('acceptance check 3: lists exactly the 3 newest of 5 entries', async () => {
    await renderApp({ entries: buildDailyEntries([3, 7, 4, 6, 5]) });

    const texts = screen.getAllByText(/^Day \d$/).map((text) => text.props.children);

    expect(texts).toEqual(['Day 7', 'Day 6', 'Day 5']);
  });

  it('opens the Journal tab from "See all"', async () => {
    await renderApp({ entries: buildDailyEntries([8]) });

    await pressControl('See all');

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  it('opens an entry once on a double tap', async () => {
    await renderApp({ entries: buildDailyEntries([8]) });
    const row = screen.getByRole('button', { name: /Day 8/ });

    await runAction(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Recent Journey' })).toBeOnTheScreen();
  });

  it('does not claim an empty journal before the first download', async () => {
    const app = createTestApp({ entries: buildDailyEntries([8]) });
    app.network.setOffline(true);

    await app.startApp();

    expect(screen.queryByText(/Your journey starts/)).toBeNull();
  });

  it('shows the progress of the first download', async () => {
    const app = createTestApp({ entries: buildDailyEntries([8]) });
    app.network.setOffline(true);

    await app.startApp();

    expect(screen.getByRole('progressbar', { name: 'Journal download' })).toBeOnTheScreen();
  });
});

describe('Verse of the Day', () => {
  it('shows the verse that the server chose', async () => {
    await renderApp();

    expect(screen.getByText('Isaiah 41:10')).toBeOnTheScreen();
  });

  it('shows a skeleton while the server chooses', async () => {
    const app = createTestApp();
    app.server.setJobsHeld(true);

    await app.startApp();

    expect(screen.getByLabelText('Choosing the Verse of the Day')).toBeOnTheScreen();
  });

  it('shows a verse chosen on the phone while offline', async () => {
    const app = createTestApp();
    app.network.setOffline(true);

    await app.startApp();

    expect(screen.getByLabelText(/^Verse of the Day\. \w+/)).toBeOnTheScreen();
  });

  it('requests the next verse at midnight without a restart', async () => {
    const app = await renderApp();

    await runAction(() => app.clock.setCurrentTime('2027-01-10T06:00:00Z'), MINUTE_MS);

    expect(app.server.listInputs('dailyVerses.ensure').at(-1)).toEqual({ localDate: '2027-01-10' });
  });
});

describe('sync chip', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ user: { aiConsent: 'declined' } });
    app.network.setOffline(true);
    await saveCheckIn('No signal');
    await pressControl('Done');
  });

  it('explains that a queued entry is saved on the phone', async () => {
    await pressControl('Syncing');

    expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();
  });

  it('disappears after the upload', async () => {
    await runAction(() => app.network.setOffline(false));

    expect(screen.queryByRole('button', { name: 'Syncing' })).toBeNull();
  });

  it('reads "Not synced" after the server rejects the entry', async () => {
    app.server.rejectEntryText('No signal');

    await runAction(() => app.network.setOffline(false));

    expect(screen.getByRole('button', { name: 'Not synced' })).toBeOnTheScreen();
  });
});
