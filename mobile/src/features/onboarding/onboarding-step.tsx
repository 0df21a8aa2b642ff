import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StepTitle } from '../../components/step-title';
import { BackButton } from '../../ui/back-button';
import { EntranceView } from '../../ui/entrance-view';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StepIndicator } from '../../ui/step-indicator';
import { spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  stepIndex: number;
  title: string;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepIndex,
  title,
  onBack,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const header = (
    <TopBar reservedControlCount={1} leading={onBack && <BackButton onPress={onBack} />}>
      <StepIndicator stepIndex={stepIndex} stepCount={STEP_COUNT} />
    </TopBar>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <EntranceView style={styles.content}>
        <StepTitle title={title} />
        {children}
      </EntranceView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
});
