import { getShortMonthName } from '@faith-journal/domain/calendar/format-date';
import type { YearGridRow } from '@faith-journal/domain/insights/year-grid';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMoodPalette, MOOD_PALETTES } from '../../ui/mood-palette';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AxisLabel } from './axis-label';

const DAY_INDEXES = Array.from({ length: 31 }, (_, index) => index);

/** One row per month and one cell per date, coloured by its average mood. */
export function YearGrid({ rows }: { rows: readonly YearGridRow[] }): ReactElement {
  const { colors } = useTheme();

  function getCellColor(cell: YearGridRow['cells'][number] | undefined): string {
    if (!cell) return colors.surface;
    return cell.averageMood === null ? colors.surfaceMuted : getMoodPalette(cell.averageMood).color;
  }

  return (
    <>
      <View style={styles.grid}>
        <View>
          {rows.map(({ month }) => (
            <AxisLabel key={month}>{getShortMonthName(month)}</AxisLabel>
          ))}
        </View>
        <View style={styles.months}>
          {rows.map(({ cells }, monthIndex) => (
            <View key={monthIndex} style={[styles.cells, styles.month]}>
              {DAY_INDEXES.map((dayIndex) => (
                <View
                  key={dayIndex}
                  style={[styles.cell, { backgroundColor: getCellColor(cells[dayIndex]) }]}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <AxisLabel>Heavier</AxisLabel>
        <View style={[styles.cells, styles.legendScale]}>
          {MOOD_PALETTES.map(({ color }) => (
            <View key={color} style={[styles.cell, { backgroundColor: color }]} />
          ))}
        </View>
        <AxisLabel>Brighter</AxisLabel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 6 },
  months: { flex: 1 },
  month: { flex: 1, paddingVertical: 1.5 },
  cells: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, borderRadius: 3 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  legendScale: { width: 92, height: 12 },
});
