import { formatShortDate } from '@faith-journal/domain/calendar/format-date';
import { addDays } from '@faith-journal/domain/calendar/local-date';
import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocaleSettings } from '../../state/use-local-time';
import { AxisLabel } from './axis-label';
import { PLOT_INSET, PLOT_START_X } from './plot-layout';

export function DateAxis({ startDate, days }: Pick<Insights, 'startDate' | 'days'>): ReactElement {
  const { usesDayFirstDates } = useLocaleSettings();
  const middleDate = addDays(startDate, Math.floor(days / 2));
  // Passing a date as its own today omits the year.
  const dateLabels = [startDate, middleDate].map((date) =>
    formatShortDate(date, usesDayFirstDates, date),
  );
  return (
    <View style={styles.axis}>
      {[...dateLabels, 'Today'].map((label) => (
        <AxisLabel key={label}>{label}</AxisLabel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: PLOT_START_X - PLOT_INSET,
  },
});
