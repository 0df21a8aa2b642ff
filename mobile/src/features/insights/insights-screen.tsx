import {
  INSIGHTS_RANGES,
  type InsightsRange,
} from '@faith-journal/domain/insights/calculate-insights';
import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { DownloadProgress } from '../../components/download-progress';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { HardDayVerse } from './hard-day-verse';
import { RangeInsights } from './range-insights';
import { YearChart } from './year-chart';

const RANGE_OPTIONS = INSIGHTS_RANGES.map((days) => ({ value: days, label: `${days} days` }));

export function InsightsScreen(): ReactElement {
  const [days, setDays] = useState<InsightsRange>(30);
  // The last two cards parse entries beyond the range, so they render after the first frame.
  const hasRenderedOnce = useDeferredValue(true, false);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollScreen scrollViewRef={scrollViewRef} header={<ScreenHeader title="Insights" />}>
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={days} onChange={setDays} />
      <DownloadProgress />
      <RangeInsights days={days} />
      {hasRenderedOnce && (
        <>
          <YearChart />
          <HardDayVerse />
        </>
      )}
    </ScrollScreen>
  );
}
