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

export interface PlotPoint extends DailyMood {
  x: number;
  y: number;
}

export const scaleMood = scaleLinear([MIN_MOOD, MAX_MOOD], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);

/** Returns one point per date that has entries, oldest first, positioned by date. */
export function calculatePlotPoints(
  { dailyMoods, startDate, days }: Insights,
  width: number,
): PlotPoint[] {
  const scaleDayIndex = scaleLinear([0, days - 1], [PLOT_START_X, width - PLOT_INSET]);
  return dailyMoods.map((day) => ({
    ...day,
    x: scaleDayIndex(countDaysBetween(startDate, day.localDate)),
    y: scaleMood(day.averageMood),
  }));
}

/** points must not be empty. */
export function findNearestPoint(points: readonly PlotPoint[], x: number): PlotPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
