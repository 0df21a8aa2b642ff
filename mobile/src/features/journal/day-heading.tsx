import { formatDayHeading } from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';

interface DayHeadingProps {
  localDate: LocalDate;
  /** A control at the trailing edge. The row has the same height without it. */
  children?: ReactNode;
}

export function DayHeading({ localDate, children }: DayHeadingProps): ReactElement {
  const today = useToday();
  const { usesDayFirstDates } = useLocaleSettings();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
        {formatDayHeading(localDate, usesDayFirstDates, today)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.xs,
  },
  heading: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
