import { countDaysBetween } from '@faith-journal/domain/calendar/local-date';
import {
  INSIGHTS_RANGES,
  type InsightsRange,
} from '@faith-journal/domain/insights/calculate-insights';
import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { DownloadProgress } from '../../components/download-progress';
import { useOldestEntryDate } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { useSyncStatus } from '../../state/use-sync-status';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { HardDayVerse } from './hard-day-verse';
import { RangeInsights } from './range-insights';
import { YearChart } from './year-chart';

const RANGE_OPTIONS = INSIGHTS_RANGES.map((days) => ({ value: days, label: `${days} days` }));

/** A journal in its first week would fill only the right edge of a 30-day chart. */
function useDefaultRange(): InsightsRange {
  const today = useToday();
  const oldestDate = useOldestEntryDate() ?? today;
  const hasWholeJournal = useSyncStatus().downloadProgress === null;
  return hasWholeJournal && countDaysBetween(oldestDate, today) < 7 ? 7 : 30;
}

export function InsightsScreen(): ReactElement {
  const defaultDays = useDefaultRange();
  const [selectedDays, setSelectedDays] = useState<InsightsRange | null>(null);
  const days = selectedDays ?? defaultDays;
  // The last two cards parse entries beyond the range, so they render after the first frame.
  const hasRenderedOnce = useDeferredValue(true, false);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollScreen scrollViewRef={scrollViewRef} header={<ScreenHeader title="Insights" />}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={days}
        onChange={setSelectedDays}
      />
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
