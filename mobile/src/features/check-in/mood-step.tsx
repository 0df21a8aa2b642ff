import { getMoodLabel, MAX_MOOD } from '@faith-journal/domain/entries/mood';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { StepTitle } from '../../components/step-title';
import type { Draft, DraftEditor } from '../../state/use-drafts';
import { useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { MAX_DARK_SKY_MOOD } from '../../ui/mood-palette';
import { StepIndicator } from '../../ui/step-indicator';
import { sceneColors, SCREEN_PADDING, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { EntryDatePicker } from './entry-date-picker';
import { MoodLandscape } from './mood-landscape';
import { MoodSlider } from './mood-slider';
import { STEPS } from './steps';

interface MoodStepProps {
  draft: Draft;
  onChange: DraftEditor['updateDraft'];
  onClose: () => void;
  onContinue: () => void;
}

export function MoodStep({ draft, onChange, onClose, onContinue }: MoodStepProps): ReactElement {
  const isToday = draft.localDate === useToday();
  const animatedMood = useSharedValue(draft.mood);
  const isSkyDark = draft.mood <= MAX_DARK_SKY_MOOD;
  const color = isSkyDark ? sceneColors.text : sceneColors.darkText;

  const skyContent = (
    <>
      <StatusBar style={isSkyDark ? 'light' : 'dark'} />
      <TopBar
        leading={<IconButton icon={X} label="Close" variant="sceneOnSky" onPress={onClose} />}
      >
        <StepIndicator stepIndex={STEPS.indexOf('mood')} stepCount={STEPS.length} color={color} />
      </TopBar>
      <ScrollView
        bounces={false}
        style={styles.heading}
        contentContainerStyle={styles.headingContent}
      >
        <StepTitle
          title={isToday ? 'How is your heart today?' : 'How was your heart that\u00a0day?'}
          style={[styles.title, { color }]}
        />
        <EntryDatePicker
          value={draft.localDate}
          onChange={(localDate) => onChange({ localDate })}
        />
      </ScrollView>
    </>
  );

  return (
    <MoodLandscape animatedMood={animatedMood} skyContent={skyContent}>
      {/* The slider speaks the same value. */}
      <View aria-hidden>
        <AppText variant="display" color="sceneText" isCentered maxFontSizeMultiplier={1.3}>
          {getMoodLabel(draft.mood)}
        </AppText>
        <AppText variant="caption" color="sceneTextMuted" isCentered maxFontSizeMultiplier={1.6}>
          {draft.mood} of {MAX_MOOD}
        </AppText>
      </View>
      <MoodSlider
        mood={draft.mood}
        animatedMood={animatedMood}
        onChange={(mood) => onChange({ mood })}
      />
      <Button variant="scenePrimary" label="Continue" onPress={onContinue} />
    </MoodLandscape>
  );
}

const styles = StyleSheet.create({
  // zIndex draws the heading over the sun's halo.
  heading: { flexGrow: 0, zIndex: 1 },
  headingContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { maxWidth: 330, textAlign: 'center' },
});
