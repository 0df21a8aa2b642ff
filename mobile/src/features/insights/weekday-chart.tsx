import { getShortWeekdayName, getWeekdayName } from '@faith-journal/domain/calendar/format-date';
import { listWeekdays } from '@faith-journal/domain/calendar/month-calendar';
import { MAX_MOOD } from '@faith-journal/domain/entries/mood';
import type { Insights, WeekdayMood } from '@faith-journal/domain/insights/calculate-insights';
import {
  describeWeekdayMoods,
  formatAverageMood,
} from '@faith-journal/domain/insights/chart-findings';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocaleSettings } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { getMoodPalette } from '../../ui/mood-palette';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AxisLabel, MAX_AXIS_FONT_SCALE } from './axis-label';
import { ChartCard } from './chart-card';

const scaleBarHeight = scaleLinear([0, MAX_MOOD], [0, 100]);

function describeWeekday({ weekday, averageMood }: WeekdayMood): string {
  const value = averageMood === null ? 'no check-ins' : formatAverageMood(averageMood);
  return `${getWeekdayName(weekday)} ${value}`;
}

export function WeekdayChart({ insights }: { insights: Insights }): ReactElement {
  const styles = useStyles();
  const weekdayMoods = listWeekdays(useLocaleSettings().firstWeekday).flatMap(
    (weekday) => insights.weekdayMoods[weekday] ?? [],
  );
  return (
    <ChartCard
      title="Mood by weekday"
      finding={describeWeekdayMoods(insights)}
      aria-valuetext={weekdayMoods.map(describeWeekday).join(', ')}
    >
      <View style={styles.columns}>
        {weekdayMoods.map(({ weekday, averageMood }) => (
          <View key={weekday} style={styles.column}>
            {averageMood !== null && (
              <AppText variant="caption" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
                {formatAverageMood(averageMood)}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                averageMood !== null && {
                  height: scaleBarHeight(averageMood),
                  backgroundColor: getMoodPalette(averageMood).color,
                },
              ]}
            />
            <AxisLabel>{getShortWeekdayName(weekday)}</AxisLabel>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '80%', height: 4, borderRadius: 10, backgroundColor: colors.border },
}));
