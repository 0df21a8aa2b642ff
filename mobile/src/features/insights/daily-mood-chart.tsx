import { formatDayHeading } from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import { describeDailyMoods } from '@faith-journal/domain/insights/chart-findings';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDependencies } from '../../state/dependencies-context';
import { useLocaleSettings } from '../../state/use-local-time';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { ChartCard } from './chart-card';
import { DateAxis } from './date-axis';
import { DayReadout, formatMoodSummary } from './day-readout';
import { MoodPlot } from './mood-plot';
import {
  calculatePlotPoints,
  calculateTrendLine,
  findNearestPoint,
  type PlotPoint,
} from './plot-layout';
import { TrendLegend } from './trend-legend';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The axis on which a drag first exceeds this distance decides between reading and scrolling. */
const DRAG_THRESHOLD = 8;
/** From this many points, the daily line is too dense to show a direction by itself. */
const MIN_TREND_POINT_COUNT = 31;

export function DailyMoodChart({ insights }: { insights: Insights }): ReactElement | null {
  const { days, startDate, endDate: today } = insights;
  const { haptics } = useDependencies();
  const { usesDayFirstDates } = useLocaleSettings();
  const width = useWindowDimensions().width - 2 * (SCREEN_PADDING + spacing.lg);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const points = calculatePlotPoints(insights, width);
  const selectedPoint = points.find((point) => point.localDate === selectedDate) ?? points.at(-1);
  if (!selectedPoint) return null;
  const trendLine = points.length >= MIN_TREND_POINT_COUNT ? calculateTrendLine(points) : null;

  function selectPoint(point: PlotPoint | undefined): void {
    if (!point || point === selectedPoint) return;
    haptics.playSelection();
    setSelectedDate(point.localDate);
  }

  const selectPosition = ({ x }: { x: number }): void => selectPoint(findNearestPoint(points, x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('mood-chart-pan')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap()
      .withTestId('mood-chart-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectPosition),
  );

  const { averageMood, localDate } = selectedPoint;
  return (
    <ChartCard
      title="Daily mood"
      finding={describeDailyMoods(insights)}
      accessory={<DayReadout day={selectedPoint} today={today} />}
      accessibilityRole="adjustable"
      aria-valuetext={`${formatDayHeading(localDate, usesDayFirstDates, today)}. ${formatMoodSummary(averageMood)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        selectPoint(points[points.indexOf(selectedPoint) + direction]);
      }}
    >
      <GestureDetector gesture={gesture}>
        <View>
          <MoodPlot
            points={points}
            trendLine={trendLine}
            selectedPoint={selectedPoint}
            days={days}
            width={width}
          />
          <DateAxis startDate={startDate} days={days} />
          {trendLine && <TrendLegend />}
        </View>
      </GestureDetector>
    </ChartCard>
  );
}
