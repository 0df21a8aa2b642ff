import { MAX_MOOD, MIN_MOOD } from '@faith-journal/domain/entries/mood';
import type { InsightsRange } from '@faith-journal/domain/insights/calculate-insights';
import { area, curveMonotoneX } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { MoodFace } from '../../ui/mood-face';
import { getMoodPalette } from '../../ui/mood-palette';
import { useTheme } from '../../ui/theme';
import {
  PLOT_HEIGHT,
  PLOT_INSET,
  PLOT_START_X,
  scaleMood,
  type PlotPoint,
  type Position,
} from './plot-layout';

const AXIS_MOODS = [MIN_MOOD, 5, MAX_MOOD];
const AXIS_FACE_SIZE = 20;
const POINT_RADII: Record<InsightsRange, number> = { 7: 5, 30: 3.2, 90: 2.4 };
const LINE_WIDTHS: Record<InsightsRange, number> = { 7: 2.2, 30: 1.8, 90: 1 };
const TREND_LINE_WIDTH = 2.6;
/** The daily line recedes behind a trend line. */
const DIMMED_STROKE_OPACITY = 0.25;

const buildAreaPath = area<Position>()
  .x((point) => point.x)
  .y0(scaleMood(MIN_MOOD))
  .y1((point) => point.y)
  .curve(curveMonotoneX);
const buildLinePath = buildAreaPath.lineY1();

interface MoodPlotProps {
  points: readonly PlotPoint[];
  trendLine: readonly Position[] | null;
  selectedPoint: PlotPoint;
  days: InsightsRange;
  width: number;
}

export function MoodPlot({
  points,
  trendLine,
  selectedPoint,
  days,
  width,
}: MoodPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { x, y } = selectedPoint;
  const strokeOpacity = trendLine ? DIMMED_STROKE_OPACITY : 1;
  return (
    <View>
      <Svg width={width} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {AXIS_MOODS.map((mood) => (
          <Line
            key={mood}
            x1={PLOT_START_X}
            x2={width - PLOT_INSET}
            y1={scaleMood(mood)}
            y2={scaleMood(mood)}
            stroke={colors.border}
          />
        ))}
        <Path d={buildAreaPath(trendLine ?? points) ?? ''} fill={`url(#${gradientId})`} />
        <Line
          x1={x}
          x2={x}
          y1={scaleMood(MAX_MOOD)}
          y2={scaleMood(MIN_MOOD)}
          stroke={colors.outline}
          strokeDasharray="2 4"
        />
        <Path
          d={buildLinePath(points) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={strokeOpacity}
          strokeWidth={LINE_WIDTHS[days]}
        />
        {points.map((point) => (
          <Circle
            key={point.localDate}
            testID="mood-point"
            cx={point.x}
            cy={point.y}
            r={POINT_RADII[days]}
            fill={getMoodPalette(point.averageMood).color}
            stroke={colors.primary}
            strokeOpacity={strokeOpacity}
          />
        ))}
        {trendLine && (
          <Path
            d={buildLinePath(trendLine) ?? ''}
            fill="none"
            stroke={colors.primary}
            strokeLinecap="round"
            strokeWidth={TREND_LINE_WIDTH}
          />
        )}
        <Circle cx={x} cy={y} r={PLOT_INSET} fill={colors.primary} opacity={0.18} />
        <Circle
          cx={x}
          cy={y}
          r={5.5}
          fill={getMoodPalette(selectedPoint.averageMood).color}
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
      {AXIS_MOODS.map((mood) => (
        <View key={mood} style={[styles.axisFace, { top: scaleMood(mood) - AXIS_FACE_SIZE / 2 }]}>
          <MoodFace mood={mood} size={AXIS_FACE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axisFace: { position: 'absolute', left: 0 },
});
