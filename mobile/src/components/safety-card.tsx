import { detectAbuse } from '@faith-journal/domain/safety/detect-abuse';
import { detectSelfHarm } from '@faith-journal/domain/safety/detect-self-harm';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../state/use-announcement';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { useTheme } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { useLargeText } from '../ui/use-large-text';
import { OtherHelplineLinks, SafetyContacts } from './safety-contacts';

const TITLE = 'You are not alone';
const SELF_HARM_MESSAGE = 'It sounds like you are carrying something very heavy.';
const ABUSE_MESSAGE = 'If someone has hurt you, it is not your fault. You deserve to be safe.';
const NEXT_STEPS_MESSAGE =
  'Talk to someone you trust today. If you might be in danger, call your local emergency services.';

function buildSafetyMessage(text: string): string | null {
  const messages: string[] = [];
  if (detectSelfHarm(text)) messages.push(SELF_HARM_MESSAGE);
  if (detectAbuse(text)) messages.push(ABUSE_MESSAGE);
  return messages.length === 0 ? null : [...messages, NEXT_STEPS_MESSAGE].join(' ');
}

/** Renders nothing unless text has self-harm or abuse language. */
export function SafetyCard({ text }: { text: string }): ReactElement | null {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const message = useMemo(() => buildSafetyMessage(text), [text]);
  useAnnouncement(message === null ? null : `${TITLE}. ${message}`);

  if (message === null) return null;
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <HeartHandshake size={26} strokeWidth={1.8} color={colors.primary} />}
        <AppText role="heading" variant="title" style={styles.title}>
          {TITLE}
        </AppText>
      </View>
      {/* Large text would push the call button off the screen. */}
      {isLargeText && <SafetyContacts />}
      <AppText style={styles.message}>{message}</AppText>
      {!isLargeText && <SafetyContacts />}
      <OtherHelplineLinks />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingTop: spacing.xs },
  message: { marginTop: spacing.sm },
});
