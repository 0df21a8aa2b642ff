import { addDays } from '@faith-journal/domain/calendar/local-date';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { calculateTrendLine } from '../../src/features/insights/plot-layout';
import { advanceTime, createTestApp, pressControl, runAction } from '../app/render-app';
import { MODEL_RECOMMENDATIONS } from '../fakes/server-jobs';

const FEW_ENTRIES_MESSAGE = 'Check in a few more days to see patterns.';
const WEEK_ENTRIES = [
  buildEntry({ localDate: '2027-01-03', mood: 2, tags: ['sad', 'tired'] }),
  buildEntry({ localDate: '2027-01-04', mood: 4, tags: ['tired', 'hurt', 'angry'] }),
  buildEntry({ localDate: '2027-01-07', mood: 6, tags: ['tired', 'hopeful'] }),
  buildEntry({ localDate: '2027-01-09', mood: 8, tags: ['hopeful', 'loved'] }),
];

async function openInsights(entries, arrangeApp?) {
  const app = createTestApp({ entries });
  arrangeApp?.(app);
  await app.startApp();
  await pressControl('Insights', 'tab');
}

function listPointPositions() {
  return screen.getAllByTestId('mood-point').map((point) => point.props.cx);
}

describe('summary', () => {
  it('acceptance check 7: shows an average of 5.0 over 4 points for moods 2, 4, 6, 8', async () => {
    await openInsights(WEEK_ENTRIES);

    await pressControl('7 days', 'tab');

    expect(screen.getByLabelText(/^Average mood/)).toHaveTextContent(/5\.0/);
    expect(screen.getAllByTestId('mood-point')).toHaveLength(4);
  });

  it('acceptance check 8: asks for more check-ins when 2 entries exist', async () => {
    await openInsights(WEEK_ENTRIES.slice(2));

    expect(screen.getByText(FEW_ENTRIES_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['7 days', 4],
    ['30 days', 5],
    ['90 days', 6],
  ])('plots the range "%s" with %d points', async (rangeLabel, expectedCount) => {
    const olderEntries = ['2026-12-11', '2026-12-10'].map((localDate) => buildEntry({ localDate }));
    await openInsights([...WEEK_ENTRIES, ...olderEntries]);

    await pressControl(rangeLabel, 'tab');

    expect(screen.getAllByTestId('mood-point')).toHaveLength(expectedCount);
  });

  it.each([
    ['7 days', '2027-01-03'],
    ['30 days', '2027-01-02'],
  ])('opens on "%s" when the oldest entry is dated %s', async (rangeLabel, localDate) => {
    await openInsights([buildEntry({ localDate })]);

    expect(screen.getByRole('tab', { name: rangeLabel })).toBeSelected();
  });

  it('shows the change from the period before', async () => {
    await openInsights([...WEEK_ENTRIES, buildEntry({ localDate: '2026-12-01', mood: 3 })]);

    expect(screen.getByText('up 2.0')).toBeOnTheScreen();
  });

  it.each([
    ['starts', '2027-03-14', '2027-03-15T05:30:00Z'],
    ['ends', '2027-11-07', '2027-11-09T05:30:00Z'],
  ])('keeps the streak on the day after daylight saving %s', async (_, changeDate, time) => {
    const entries = [-2, -1, 0].map((dayOffset) =>
      buildEntry({ localDate: addDays(changeDate, dayOffset) }),
    );

    await openInsights(entries, (app) => app.clock.setCurrentTime(time));

    expect(screen.getByLabelText('Check-in streak, 3 days')).toBeOnTheScreen();
  });

  it('shows a skeleton while a new phone waits for the server', async () => {
    await openInsights(WEEK_ENTRIES, ({ network }) => {
      network.holdNextResponse('sync.pullChanges');
      network.holdNextResponse('insights.range');
    });

    expect(screen.getByLabelText('Loading your insights')).toBeBusy();
  });
});

describe('daily mood chart', () => {
  it('positions points by date', async () => {
    await openInsights(WEEK_ENTRIES);

    const [sundayX, mondayX, thursdayX] = listPointPositions();

    expect((thursdayX - mondayX) / (mondayX - sundayX)).toBeCloseTo(3);
  });

  it('uses its visible finding as its screen-reader label', async () => {
    const finding = 'You checked in on 4 of the last 7 days.';

    await openInsights(WEEK_ENTRIES);

    expect(screen.getByLabelText(finding)).toContainElement(screen.getByText(finding));
  });

  it.each(['tap', 'pan'])('reads the day nearest to a %s', async (gestureName) => {
    await openInsights(WEEK_ENTRIES);
    const event = { x: listPointPositions()[1] + 2 };

    await runAction(() =>
      fireGestureHandler(getByGestureTestId(`mood-chart-${gestureName}`), [event, event, event]),
    );

    expect(screen.getByText('A bit low, 4.0', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it.each([
    ['decrement', 'Thursday, January 7. Steady, 6.0'],
    ['increment', 'Today. Very good, 8.0'],
  ])('answers a screen-reader %s on the last day with "%s"', async (actionName, text) => {
    await openInsights(WEEK_ENTRIES);
    const chart = screen.getByRole('adjustable');

    await runAction(() => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } }));

    expect(chart).toHaveAccessibilityValue({ text });
  });
});

describe('trend line', () => {
  it.each([
    { dayCount: 30, isShown: false },
    { dayCount: 31, isShown: true },
  ])('is shown only on a dense chart: %j', async ({ dayCount, isShown }) => {
    await openInsights(
      Array.from({ length: dayCount }, (_, ageDays) =>
        buildEntry({ localDate: addDays('2027-01-09', -ageDays) }),
      ),
    );

    await pressControl('90 days', 'tab');

    expect(screen.queryByText('7-day average') !== null).toBe(isShown);
  });

  it('averages the points within three days of each date', () => {
    const points = [
      { dayIndex: 0, x: 0, y: 10 },
      { dayIndex: 3, x: 30, y: 30 },
      { dayIndex: 7, x: 70, y: 90 },
    ];

    expect(calculateTrendLine(points).map(({ y }) => y)).toEqual([20, 20, 90]);
  });
});

it('lists the five most frequent tags', async () => {
  await openInsights(WEEK_ENTRIES);

  const chart = screen.getByLabelText('You were most often tired, in 3 check-ins.');

  expect(chart).toHaveTextContent(/^Tired3Hopeful2Loved1Sad1Angry1You/);
  expect(chart).toHaveAccessibilityValue({ text: 'Tired 3, Hopeful 2, Loved 1, Sad 1, Angry 1' });
});

it('orders the weekdays as the locale does', async () => {
  await openInsights(WEEK_ENTRIES, (app) =>
    app.deviceLocale.updateLocaleSettings({ firstWeekday: 1 }),
  );

  expect(screen.getByLabelText(/weekly pattern/)).toHaveTextContent(
    /^4.0MonTueWed6.0ThuFri8.0Sat2.0Sun/,
  );
});

describe('year grid', () => {
  const entries = [...WEEK_ENTRIES, buildEntry({ localDate: '2024-06-01' })];

  async function openOldestYear() {
    await openInsights(entries);
    await pressControl('Previous year');
    await pressControl('Previous year');
  }

  it('reaches back to the oldest entry', async () => {
    await openOldestYear();

    expect(
      screen.getByLabelText('You checked in on 1 day in these twelve months.'),
    ).toHaveAccessibilityValue({ text: 'February 2024 to January 2025' });
  });

  it('stops at the year of the oldest entry', async () => {
    await openOldestYear();

    expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  });
});

describe('With you on hard days', () => {
  const title = 'With you on hard days';
  const saveVerse = (app) => app.server.seedSavedVerse({ ref: MODEL_RECOMMENDATIONS[0].ref });

  function buildOldEntry(mood) {
    return buildEntry({ localDate: '2020-05-01', mood, recommendations: MODEL_RECOMMENDATIONS });
  }

  it('shows a verse saved from a low-mood entry', async () => {
    await openInsights([buildOldEntry(2)], saveVerse);

    expect(screen.getByRole('button', { name: /Be careful for nothing/ })).toBeOnTheScreen();
  });

  it('omits a verse saved from a high-mood entry', async () => {
    await openInsights([buildOldEntry(9)], saveVerse);

    expect(screen.queryByText(title)).toBeNull();
  });

  /** Advances no timer, so only the first chunk of the journal is parsed. */
  async function openInsightsDuringParse() {
    const oldEntries = Array.from({ length: 300 }, () => buildOldEntry(2));
    const app = createTestApp({ entries: [...WEEK_ENTRIES, ...oldEntries] });
    saveVerse(app);
    await app.startApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Insights' }));
  }

  it('does not delay the charts while the journal is parsed', async () => {
    await openInsightsDuringParse();

    expect(screen.getAllByTestId('mood-point')).toHaveLength(4);
    expect(screen.queryByText(title)).toBeNull();
  });

  it('appears once a long journal is parsed', async () => {
    await openInsightsDuringParse();

    await advanceTime(1000);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});
