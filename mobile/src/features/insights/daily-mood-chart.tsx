import { formatDayHeading, formatRelativeDate } from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import {
  describeDailyMoods,
  formatAverageMood,
} from '@faith-journal/domain/insights/chart-findings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDependencies } from '../../state/dependencies-context';
import { AppText } from '../../ui/app-text';
import { MoodFace } from '../../ui/mood-face';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { ChartCard } from './chart-card';
import { DateAxis } from './date-axis';
import { MoodPlot } from './mood-plot';
import { calculatePlotPoints, findNearestPoint, type PlotPoint } from './plot-layout';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The axis on which a drag first exceeds this distance decides between reading and scrolling. */
const DRAG_THRESHOLD = 8;
// The readout must stay on two lines, or the chart would move under the finger.
const MAX_READOUT_FONT_SCALE = 2;

export function DailyMoodChart({ insights }: { insights: Insights }): ReactElement | null {
  const { days, startDate, endDate: today } = insights;
  const { haptics } = useDependencies();
  const isLargeText = useLargeText();
  const width = useWindowDimensions().width - 2 * (SCREEN_PADDING + spacing.lg);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const points = calculatePlotPoints(insights, width);
  const selectedPoint = points.find((point) => point.localDate === selectedDate) ?? points.at(-1);
  if (!selectedPoint) return null;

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
  const moodSummary = `${getMoodLabel(averageMood)}, ${formatAverageMood(averageMood)}`;
  const readout = (
    <View aria-hidden style={styles.readout}>
      <View style={!isLargeText && styles.trailingText}>
        <AppText variant="smallLabel" maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
          {moodSummary}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
          {formatRelativeDate(localDate, today)}
        </AppText>
      </View>
      {!isLargeText && <MoodFace mood={averageMood} size={34} />}
    </View>
  );
  return (
    <ChartCard
      title="Daily mood"
      finding={describeDailyMoods(insights)}
      accessory={readout}
      accessibilityRole="adjustable"
      aria-valuetext={`${formatDayHeading(localDate, today)}. ${moodSummary}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        selectPoint(points[points.indexOf(selectedPoint) + direction]);
      }}
    >
      <GestureDetector gesture={gesture}>
        <View>
          <MoodPlot points={points} selectedPoint={selectedPoint} days={days} width={width} />
          <DateAxis startDate={startDate} days={days} />
        </View>
      </GestureDetector>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  trailingText: { alignItems: 'flex-end' },
});
