import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { parseGeneratedText } from '@faith-journal/domain/verses/parse-generated-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { TranslationLabel } from '../../components/translation-label';
import type { StackScreenProps } from '../../route-params';
import { useVerseText } from '../../state/use-verse-text';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { LandscapeScreen } from '../../ui/landscape-screen';
import { StepIndicator } from '../../ui/step-indicator';
import { sceneColors } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { BreathingGuide } from './breathing-guide';
import { PrayerControls } from './prayer-controls';
import { PrayerHeader } from './prayer-header';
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
      <PrayerHeader>
        <TopBar
          reservedControlCount={1}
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
      </PrayerHeader>
      <PrayerStep title={`Guided prayer\n${formatRef(verseRef)}`} text={stepText}>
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
  const footer = (
    <PrayerControls
      readAloudState={readAloudState}
      nextLabel={isLastStep ? 'Amen' : 'Next'}
      onToggleReadAloud={toggleReadAloud}
      onNext={isLastStep ? closeScreen : () => showStep(stepIndex + 1)}
    />
  );
  return (
    <LandscapeScreen
      mood={NIGHT_MOOD}
      skyContent={skyContent}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      <BreathingGuide />
    </LandscapeScreen>
  );
}
