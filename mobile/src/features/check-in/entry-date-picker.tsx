import { addDays, type LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../state/dependencies-context';
import { useLocalTime, useToday } from '../../state/use-local-time';
import { Chip } from '../../ui/chip';
import { createStylesHook } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

/** Before this time, the user may still be reflecting on the previous day. */
const YESTERDAY_SHORTCUT_END_TIME = '04:00';

interface EntryDatePickerProps {
  value: LocalDate;
  onChange: (value: LocalDate) => void;
}

export function EntryDatePicker({ value, onChange }: EntryDatePickerProps): ReactElement {
  const { DatePicker } = useDependencies().pickers;
  const styles = useStyles();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isAfterMidnight = useLocalTime() < YESTERDAY_SHORTCUT_END_TIME;
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <DatePicker accessibilityLabel="Date" value={value} maxDate={today} onChange={onChange} />
      </View>
      {isAfterMidnight && value >= yesterday && (
        <Chip
          role="checkbox"
          label="Yesterday"
          isSelected={value === yesterday}
          onPress={() => onChange(value === yesterday ? today : yesterday)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  // The iOS picker is translucent, and needs a surface to be readable on every sky.
  picker: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.surface },
}));
