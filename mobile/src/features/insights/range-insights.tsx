import type { InsightsRange } from '@faith-journal/domain/insights/calculate-insights';
import type { ReactElement } from 'react';
import { useInsights } from '../../state/use-insights';
import { EntranceView } from '../../ui/entrance-view';
import { DailyMoodChart } from './daily-mood-chart';
import { EmptyInsights } from './empty-insights';
import { InsightsSkeleton } from './insights-skeleton';
import { StatisticCards } from './statistic-cards';
import { TopTagsChart } from './top-tags-chart';
import { WeekdayChart } from './weekday-chart';

export function RangeInsights({ days }: { days: InsightsRange }): ReactElement {
  const insights = useInsights(days);

  if (!insights) return <InsightsSkeleton />;
  if (!insights.hasEnoughEntries) return <EmptyInsights insights={insights} />;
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
