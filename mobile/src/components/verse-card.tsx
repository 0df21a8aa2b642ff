import { formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useVerseText } from '../state/use-verse-text';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { MIN_TOUCH_SIZE, spacing } from '../ui/tokens';
import { SaveVerseButton } from './save-verse-button';
import { ScriptureText } from './scripture-text';
import { TranslationLabel } from './translation-label';
import { useAppNavigation } from './use-app-navigation';

interface VerseCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  verseRef: VerseRef;
  /** Shown before the save toggle, such as a date. */
  caption?: string;
  /** Shown below the text, such as a reason or a note. */
  children?: ReactNode;
}

/** A passage in the user's translation, with a save toggle. Its text opens Verse Detail. */
export function VerseCard({
  verseRef,
  caption,
  children,
  ...accessibilityProps
}: VerseCardProps): ReactElement {
  const navigation = useAppNavigation();
  const verseText = useVerseText(verseRef);
  const reference = formatRef(verseRef);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText role="heading" variant="label" color="primary" style={styles.reference}>
            {reference}
          </AppText>
          <View style={styles.details}>
            <TranslationLabel verseText={verseText} />
            {caption !== undefined && (
              <AppText variant="caption" color="textMuted">
                {caption}
              </AppText>
            )}
          </View>
        </View>
        <SaveVerseButton verseRef={verseRef} />
      </View>
      <AppPressable
        aria-label={`${reference}. ${verseText.text}`}
        accessibilityHint="Opens the story, study and prayer"
        onPress={() => navigation.navigate('VerseDetail', { ref: verseRef })}
        {...accessibilityProps}
      >
        <ScriptureText verseText={verseText} />
      </AppPressable>
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -spacing.md,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: spacing.sm,
  },
  reference: { flexShrink: 1 },
  // The translation and the caption move below a long reference together.
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  footer: { marginTop: spacing.sm },
});
