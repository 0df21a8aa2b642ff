import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../state/use-announcement';
import { useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useSmallWindow } from '../../ui/use-small-window';

const CONFIRMATION = 'Saved to your journal';
// More growth would push the safety card off the screen.
const MAX_FONT_SCALE = 1.4;

export function SavedHeading({ entryDate }: { entryDate: LocalDate }): ReactElement {
  const { colors } = useTheme();
  const isToday = entryDate === useToday();
  const titleVariant = useSmallWindow() ? 'title' : 'display';
  useAnnouncement(CONFIRMATION);
  return (
    <View style={styles.heading}>
      <View style={styles.confirmation}>
        <Check size={15} color={colors.accent} />
        <AppText variant="overline" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {CONFIRMATION}
        </AppText>
      </View>
      <AppText role="heading" variant={titleVariant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isToday ? 'Words for this moment' : 'Words for that day'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.xs },
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
