import { addDays } from '@faith-journal/domain/calendar/local-date';
import { buildEntry } from '@faith-journal/domain/test/build-entry';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from './support/test-server';

const { createTestUser } = await setUpTestServer();

const TODAY = '2027-01-09';

/** moods holds one mood a day, from today backwards. */
async function getWeekInsights(moods) {
  const { api, syncEpoch } = await createTestUser();
  const records = moods.map((mood, index) =>
    buildEntry({ mood, localDate: addDays(TODAY, -index) }),
  );
  await api.entries.createMany.mutate({ syncEpoch, records });
  return api.insights.range.query({ days: 7, today: TODAY });
}

describe('insights.range', () => {
  it('acceptance check 7: averages 5 over 4 points for the moods 2, 4, 6, 8', async () => {
    expect(await getWeekInsights([2, 4, 6, 8])).toMatchObject({
      averageMood: 5,
      dailyMoods: [{}, {}, {}, {}],
    });
  });

  it('acceptance check 8: reports too few entries at 2', async () => {
    expect(await getWeekInsights([2, 4])).toMatchObject({ hasEnoughEntries: false });
  });

  it('compares the range with the period before it', async () => {
    const moods = [...Array(7).fill(6), ...Array(7).fill(4)];

    expect(await getWeekInsights(moods)).toMatchObject({ moodChange: 2 });
  });

  it('counts a streak that is longer than both periods', async () => {
    expect(await getWeekInsights(Array(40).fill(5))).toMatchObject({ streak: 40 });
  });
});
