import type { Insights, InsightsRange } from '@faith-journal/domain/insights/calculate-insights';
import { formatCount } from '@faith-journal/domain/text/format-count';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useInsights } from '../../state/use-insights';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { EntranceView } from '../../ui/entrance-view';
import { DailyMoodChart } from './daily-mood-chart';
import { InsightsSkeleton } from './insights-skeleton';
import { StatisticCards } from './statistic-cards';
import { TopTagsChart } from './top-tags-chart';
import { WeekdayChart } from './weekday-chart';

function describeEntryCount({ entryCount, days }: Insights): string {
  return entryCount === 0
    ? 'Your moods and feelings will take shape here.'
    : `You have ${formatCount(entryCount, 'check-in')} in the last ${days} days.`;
}

export function RangeInsights({ days }: { days: InsightsRange }): ReactElement {
  const navigation = useAppNavigation();
  const insights = useInsights(days);

  if (!insights) return <InsightsSkeleton />;
  if (!insights.hasEnoughEntries) {
    return (
      <EmptyState
        sceneKey="mountainVillage"
        title="Check in a few more days to see patterns."
        message={describeEntryCount(insights)}
      >
        <Button
          isCompact
          variant="soft"
          label="Check in"
          onPress={() => navigation.navigate('CheckIn')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <EntranceView index={0}>
        <StatisticCards insights={insights} />
      </EntranceView>
      <EntranceView index={1}>
        <DailyMoodChart insights={insights} />
      </EntranceView>
      <EntranceView index={2}>
        <TopTagsChart insights={insights} />
      </EntranceView>
      <EntranceView index={3}>
        <WeekdayChart insights={insights} />
      </EntranceView>
    </>
  );
}
