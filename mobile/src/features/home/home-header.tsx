import { formatLongDate, formatShortDate } from '@faith-journal/domain/calendar/format-date';
import type { LocalTime } from '@faith-journal/domain/calendar/local-date';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '../../components/sync-chip';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useLocaleSettings, useLocalTime, useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { useSmallWindow } from '../../ui/use-small-window';

function chooseGreeting(localTime: LocalTime): string {
  if (localTime < '04:00') return 'Peace to you';
  if (localTime < '12:00') return 'Good morning';
  return localTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { usesDayFirstDates } = useLocaleSettings();
  const localTime = useLocalTime();
  const isLargeText = useLargeText();
  // The short form leaves room for the chip.
  const formatDate = useSmallWindow() || isLargeText ? formatShortDate : formatLongDate;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <View style={[styles.dateRow, isLargeText && styles.largeDateRow]}>
          <AppText variant="overline" color="textMuted" numberOfLines={1} style={styles.date}>
            {formatDate(today, usesDayFirstDates, today)}
          </AppText>
          <SyncChip />
        </View>
        <AppText role="heading" variant="display">
          {chooseGreeting(localTime)}
        </AppText>
      </View>
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  // The fixed height keeps the chip from moving the greeting.
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: 24 },
  largeDateRow: { height: MIN_TOUCH_SIZE },
  date: { flexShrink: 1 },
});
