import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../state/use-announcement';
import { AppText, MAX_FONT_SCALES } from '../ui/app-text';
import { BottomSheet } from '../ui/bottom-sheet';
import { Button } from '../ui/button';
import { useTheme } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { useLargeText } from '../ui/use-large-text';

const TITLE = 'Would you like AI to help?';

interface DisclosureProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

function Disclosure({ icon: Icon, title, description }: DisclosureProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <Icon size={20} strokeWidth={1.8} color={colors.primary} />}
      <View style={styles.rowItem}>
        <AppText variant="smallLabel">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
    </View>
  );
}

interface AiConsentSheetProps {
  /** True when granting also sends the entry that was just saved. */
  includesSavedEntry?: boolean;
  onAnswer: (answer: 'granted' | 'declined') => void;
}

/** A BottomSheet: its parent must set aria-hidden on the content that it covers. */
export function AiConsentSheet({
  includesSavedEntry = false,
  onAnswer,
}: AiConsentSheetProps): ReactElement {
  const isLargeText = useLargeText();
  useAnnouncement(TITLE);
  const sentEntries = includesSavedEntry
    ? 'this check-in and any made with AI on'
    : 'check-ins made with AI on';
  const buttonStyle = [styles.button, !isLargeText && styles.rowItem];
  return (
    <BottomSheet label={TITLE}>
      <AppText role="heading" variant="title">
        {TITLE}
      </AppText>
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALES.label} style={styles.introduction}>
        Anthropic’s Claude can choose verses for your entries, and write stories, studies and
        prayers.
      </AppText>
      <Disclosure
        icon={Send}
        title="Sent to Anthropic"
        description={`The mood, feelings and full text of ${sentEntries}. Also the verses you receive\u00a0or\u00a0open.`}
      />
      <Disclosure
        icon={Lock}
        title="Never sent"
        description="Your account details, entry dates, verse notes, or any other entries."
      />
      <Disclosure
        icon={BookOpen}
        title="Verses either way"
        description="Without AI, the app matches verses itself. You can change this in Settings."
      />
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        <Button label="Don’t use AI" onPress={() => onAnswer('declined')} style={buttonStyle} />
        <Button label="Use AI" onPress={() => onAnswer('granted')} style={buttonStyle} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  rowItem: { flex: 1 },
  buttons: { gap: spacing.md, marginTop: spacing.sm },
  button: { paddingHorizontal: spacing.sm },
});
