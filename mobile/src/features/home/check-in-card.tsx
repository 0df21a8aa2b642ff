import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import { calculateStreak } from '@faith-journal/domain/insights/calculate-streak';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useEntriesInRange, useEntryIndex } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { MoodFace } from '../../ui/mood-face';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { useSmallWindow } from '../../ui/use-small-window';

const QUESTION = 'How is your heart today?';
const PREVIEW_MOODS = [2, 4, 6, 8, 10];

function CheckInPrompt({ onCheckIn }: { onCheckIn: () => void }): ReactElement {
  const isLargeText = useLargeText();
  return (
    <Card style={isLargeText ? styles.column : styles.row}>
      <AppPressable
        aria-label={QUESTION}
        onPress={onCheckIn}
        style={[styles.prompt, !isLargeText && styles.rowText]}
      >
        <AppText variant="label">{QUESTION}</AppText>
        <View style={styles.faces}>
          {PREVIEW_MOODS.map((mood) => (
            <MoodFace key={mood} mood={mood} size={26} />
          ))}
        </View>
      </AppPressable>
      <Button isCompact label="Check in" onPress={onCheckIn} />
    </Card>
  );
}

function TodaysMood({ mood, onCheckIn }: { mood: number; onCheckIn: () => void }): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const faceSize = useSmallWindow() || isLargeText ? MIN_TOUCH_SIZE : 52;
  const streakDayCount = calculateStreak(useEntryIndex().entryDates, useToday());
  return (
    <Card style={isLargeText ? styles.column : styles.row}>
      <MoodFace mood={mood} size={faceSize} />
      <View style={!isLargeText && styles.rowText}>
        <AppText variant="label">Today: {getMoodLabel(mood)}</AppText>
        <View style={styles.streak}>
          {!isLargeText && <Sprout size={15} color={colors.accent} />}
          <AppText variant="caption" color="accent" style={styles.rowText}>
            {streakDayCount > 1 ? `${streakDayCount} days in a row` : 'You checked in'}
          </AppText>
        </View>
      </View>
      <IconButton
        icon={Plus}
        label="Check in again"
        variant="soft"
        onPress={onCheckIn}
        style={isLargeText && styles.cornerButton}
      />
    </Card>
  );
}

export function CheckInCard(): ReactElement {
  const navigation = useAppNavigation();
  const [latestEntry] = useEntriesInRange(useToday());
  const openCheckIn = (): void => navigation.navigate('CheckIn');
  return latestEntry ? (
    <TodaysMood mood={latestEntry.mood} onCheckIn={openCheckIn} />
  ) : (
    <CheckInPrompt onCheckIn={openCheckIn} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.md },
  rowText: { flex: 1 },
  prompt: { gap: 6 },
  faces: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 154 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cornerButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
