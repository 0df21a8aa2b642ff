import { formatMonth } from '@faith-journal/domain/calendar/format-date';
import { describeYearGrid } from '@faith-journal/domain/insights/chart-findings';
import {
  buildYearGrid,
  getYearRange,
  type YearRange,
} from '@faith-journal/domain/insights/year-grid';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../state/dependencies-context';
import { useEntriesInRange, useOldestEntryDate } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { PeriodStepper } from '../../ui/period-stepper';
import { spacing } from '../../ui/tokens';
import { ChartCard } from './chart-card';
import { YearGrid } from './year-grid';

function formatYearRange({ startDate, endDate }: YearRange): string {
  return `${formatMonth(startDate)} to ${formatMonth(endDate)}`;
}

/** Renders nothing for an empty journal. Memoized, since it does not depend on the range picker. */
export const YearChart = memo(function YearChart(): ReactElement | null {
  const { accessibility } = useDependencies();
  const today = useToday();
  const oldestDate = useOldestEntryDate();
  const [yearOffset, setYearOffset] = useState(0);
  const range = getYearRange(today, yearOffset);
  const entries = useEntriesInRange(range.startDate, range.endDate);
  if (oldestDate === undefined) return null;

  function stepYear(direction: number): void {
    const nextOffset = yearOffset - direction;
    setYearOffset(nextOffset);
    accessibility.announceMessage(formatYearRange(getYearRange(today, nextOffset)));
  }

  const rows = buildYearGrid(entries, range);
  const hasPrevious = oldestDate < range.startDate;
  const hasNext = yearOffset > 0;
  const stepper = (hasPrevious || hasNext) && (
    <View style={styles.stepper}>
      <PeriodStepper
        periodName="year"
        hasPrevious={hasPrevious}
        hasNext={hasNext}
        onStep={stepYear}
      />
    </View>
  );
  return (
    <ChartCard
      title="Your year"
      finding={describeYearGrid(rows)}
      accessory={stepper}
      aria-valuetext={formatYearRange(range)}
    >
      <AppText variant="caption" color="textMuted" style={styles.subtitle}>
        {formatYearRange(range)}
      </AppText>
      <YearGrid rows={rows} />
    </ChartCard>
  );
});

const styles = StyleSheet.create({
  // The negative margin keeps the touch areas from enlarging the title row.
  stepper: { margin: -spacing.md },
  subtitle: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
