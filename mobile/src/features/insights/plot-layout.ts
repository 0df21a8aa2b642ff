import { countDaysBetween } from '@faith-journal/domain/calendar/local-date';
import { MAX_MOOD, MIN_MOOD } from '@faith-journal/domain/entries/mood';
import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import type { DailyMood } from '@faith-journal/domain/insights/daily-moods';
import { scaleLinear } from 'd3-scale';

export const PLOT_HEIGHT = 140;
/** Keeps the selected point inside the drawing at its edges. */
export const PLOT_INSET = 10;
/** The x of the first date, right of the mood axis. */
export const PLOT_START_X = 32;
export const TREND_WINDOW_DAYS = 7;

export interface Position {
  x: number;
  y: number;
}

export interface PlotPoint extends DailyMood, Position {
  /** Days since the start of the range. */
  dayIndex: number;
}

export const scaleMood = scaleLinear([MIN_MOOD, MAX_MOOD], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);

/** Returns one point per date that has entries, oldest first, positioned by date. */
export function calculatePlotPoints(
  { dailyMoods, startDate, days }: Insights,
  width: number,
): PlotPoint[] {
  const scaleDayIndex = scaleLinear([0, days - 1], [PLOT_START_X, width - PLOT_INSET]);
  return dailyMoods.map((day) => {
    const dayIndex = countDaysBetween(startDate, day.localDate);
    return { ...day, dayIndex, x: scaleDayIndex(dayIndex), y: scaleMood(day.averageMood) };
  });
}

/** Returns the moving average of points, over the TREND_WINDOW_DAYS dates centred on each. */
export function calculateTrendLine(points: readonly PlotPoint[]): Position[] {
  return points.map(({ x, dayIndex }) => {
    const windowPoints = points.filter(
      (point) => Math.abs(point.dayIndex - dayIndex) < TREND_WINDOW_DAYS / 2,
    );
    return { x, y: windowPoints.reduce((sum, { y }) => sum + y, 0) / windowPoints.length };
  });
}

/** points must not be empty. */
export function findNearestPoint(points: readonly PlotPoint[], x: number): PlotPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
