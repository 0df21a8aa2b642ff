import { formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScriptureText } from '../../components/scripture-text';
import { TranslationLabel } from '../../components/translation-label';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useDailyVerse } from '../../state/use-daily-verse';
import { useVerseText } from '../../state/use-verse-text';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { getScene, Scene } from '../../ui/scene';
import { Skeleton } from '../../ui/skeleton';
import { MIN_TOUCH_SIZE, radius, sceneColors, spacing } from '../../ui/tokens';

// Keeps the overline and the link on one line each at a width of 320 points.
const MAX_LABEL_FONT_SCALE = 1.6;

function SceneSection({
  settingIndex,
  children,
}: {
  settingIndex: number;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <Scene settingIndex={settingIndex} />
      <View style={styles.text}>
        <AppText
          variant="overline"
          color="sceneAccent"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          Verse of the Day
        </AppText>
        {children}
      </View>
    </>
  );
}

function DailyVerseContent({
  verseRef,
  settingIndex,
}: {
  verseRef: VerseRef;
  settingIndex: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const verseText = useVerseText(verseRef);
  const openVerseDetail = (): void => navigation.navigate('VerseDetail', { ref: verseRef });
  return (
    <>
      <AppPressable aria-label={`Verse of the Day. ${verseText.text}`} onPress={openVerseDetail}>
        <SceneSection settingIndex={settingIndex}>
          <ScriptureText verseText={verseText} isOnScene />
        </SceneSection>
      </AppPressable>
      <View style={styles.footer}>
        <View style={styles.reference}>
          <AppText variant="smallLabel" color="sceneText" style={styles.label}>
            {formatRef(verseRef)}
          </AppText>
          <TranslationLabel verseText={verseText} isOnScene />
        </View>
        <AppPressable
          aria-label="Story, study and prayer"
          onPress={openVerseDetail}
          style={styles.link}
        >
          <AppText
            variant="caption"
            color="sceneTextMuted"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            Story · Study · Prayer
          </AppText>
          <ChevronRight size={16} color={sceneColors.textMuted} />
        </AppPressable>
      </View>
    </>
  );
}

export function DailyVerseCard(): ReactElement {
  const { ref, settingIndex } = useDailyVerse();
  return (
    <View style={[styles.card, { backgroundColor: getScene(settingIndex).groundColor }]}>
      {ref ? (
        <DailyVerseContent verseRef={ref} settingIndex={settingIndex} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Choosing the Verse of the Day"
          style={styles.loading}
        >
          <SceneSection settingIndex={settingIndex}>
            <Skeleton lineWidths={['100%', '92%', '55%']} isOnScene />
          </SceneSection>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: 6, borderRadius: radius.hero },
  loading: { paddingBottom: MIN_TOUCH_SIZE },
  text: { gap: 6, paddingHorizontal: spacing.xl },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  reference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: spacing.xs,
  },
  link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
