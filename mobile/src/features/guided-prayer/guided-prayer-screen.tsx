import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { parseGeneratedText } from '@faith-journal/domain/verses/parse-generated-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { TranslationLabel } from '../../components/translation-label';
import type { StackScreenProps } from '../../route-params';
import { SPEECH_FAILURE_MESSAGE } from '../../state/use-speech';
import { useVerseText } from '../../state/use-verse-text';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { LandscapeScreen } from '../../ui/landscape-screen';
import { StepIndicator } from '../../ui/step-indicator';
import { sceneColors, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { BreathingGuide } from './breathing-guide';
import { PrayerStep } from './prayer-step';
import { usePrayerSteps } from './use-prayer-steps';

const NIGHT_MOOD = 3;

/** Shows the passage as the first step, then each step of the prayer. */
export function GuidedPrayerScreen({
  navigation,
  route,
}: StackScreenProps<'GuidedPrayer'>): ReactElement {
  const { ref: verseRef, translation, prayerText } = route.params;
  const verseText = useVerseText(verseRef, translation);
  const prayerBlocks = parseGeneratedText(prayerText).filter((block) => block.type !== 'verse');
  const stepTexts = [verseText.text, ...prayerBlocks.map((block) => block.text)];
  const { stepIndex, stepText, readAloudState, showStep, toggleReadAloud } =
    usePrayerSteps(stepTexts);
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === stepTexts.length - 1;
  const closeScreen = (): void => navigation.goBack();

  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  const skyContent = (
    <>
      <TopBar
        leading={<IconButton icon={X} label="Close" variant="sceneOnSky" onPress={closeScreen} />}
        trailing={
          !isFirstStep && (
            <IconButton
              icon={Undo2}
              label="Previous step"
              variant="sceneOnSky"
              onPress={() => showStep(stepIndex - 1)}
            />
          )
        }
      >
        <StepIndicator
          stepIndex={stepIndex}
          stepCount={stepTexts.length}
          color={sceneColors.text}
        />
      </TopBar>
      <PrayerStep title={`Guided prayer · ${formatRef(verseRef)}`} text={stepText}>
        {isFirstStep ? (
          <TranslationLabel verseText={verseText} isOnScene />
        ) : (
          <AppText variant="caption" color="sceneTextMuted">
            Written by AI
          </AppText>
        )}
      </PrayerStep>
    </>
  );
  return (
    <LandscapeScreen mood={NIGHT_MOOD} skyContent={skyContent} scrollViewRef={scrollViewRef}>
      <BreathingGuide />
      {readAloudState === 'failed' && (
        <AppText role="alert" variant="caption" color="sceneAccent" isCentered>
          {SPEECH_FAILURE_MESSAGE}
        </AppText>
      )}
      <View style={styles.controls}>
        <IconButton
          icon={Volume2}
          label="Read aloud"
          variant={readAloudState === 'on' ? 'scenePrimary' : 'sceneOnGround'}
          isSelected={readAloudState === 'on'}
          onPress={toggleReadAloud}
          style={styles.readAloudButton}
        />
        <Button
          variant="scenePrimary"
          label={isLastStep ? 'Amen' : 'Next'}
          onPress={isLastStep ? closeScreen : () => showStep(stepIndex + 1)}
          style={styles.nextButton}
        />
      </View>
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  readAloudButton: { width: 54, height: 54 },
  nextButton: { flex: 1 },
});
