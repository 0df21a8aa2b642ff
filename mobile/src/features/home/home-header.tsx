import { formatLongDate } from '@faith-journal/domain/calendar/format-date';
import type { LocalTime } from '@faith-journal/domain/calendar/local-date';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '../../components/sync-chip';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useLocalTime, useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

function chooseGreeting(localTime: LocalTime): string {
  if (localTime < '04:00') return 'Peace to you';
  if (localTime < '12:00') return 'Good morning';
  return localTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const localTime = useLocalTime();
  const isLargeText = useLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <View style={isLargeText ? styles.dateColumn : styles.dateRow}>
          <AppText
            variant="overline"
            color="textMuted"
            numberOfLines={isLargeText ? undefined : 1}
            style={styles.date}
          >
            {formatLongDate(today, today)}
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
  dateColumn: { alignItems: 'flex-start' },
  date: { flexShrink: 1 },
});
