import { getShortMonthName } from '@faith-journal/domain/calendar/format-date';
import type { YearGridRow } from '@faith-journal/domain/insights/year-grid';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';
import { getMoodPalette, MOOD_PALETTES } from '../../ui/mood-palette';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AxisLabel } from './axis-label';

const DAY_INDEXES = Array.from({ length: 31 }, (_, index) => index);
const LEGEND_COLORS = MOOD_PALETTES.map(({ color }) => color);

interface CellRowProps {
  cellColors: readonly string[];
  style: ViewStyle;
}

/** Memoized by color, so that a saved entry renders the cells of one month instead of twelve. */
const CellRow = memo(
  function CellRow({ cellColors, style }: CellRowProps): ReactElement {
    return (
      <View style={[styles.cells, style]}>
        {cellColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.cell, { backgroundColor }]} />
        ))}
      </View>
    );
  },
  (previous, next) =>
    previous.style === next.style && shallow(previous.cellColors, next.cellColors),
);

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
            <CellRow
              key={monthIndex}
              cellColors={DAY_INDEXES.map((dayIndex) => getCellColor(cells[dayIndex]))}
              style={styles.month}
            />
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        <AxisLabel>Heavier</AxisLabel>
        <CellRow cellColors={LEGEND_COLORS} style={styles.legendScale} />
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
