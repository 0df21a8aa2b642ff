import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../ui/back-button';
import { IconButton } from '../../ui/icon-button';
import { StepIndicator } from '../../ui/step-indicator';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { STEPS, type Step } from './steps';

interface StepHeaderProps {
  step: Step;
  onBack: () => void;
  /** Omitted while there is nothing to discard. */
  onDiscard?: () => void;
  onClose: () => void;
}

export function StepHeader({ step, onBack, onDiscard, onClose }: StepHeaderProps): ReactElement {
  const leading = (
    <View style={styles.controls}>
      <BackButton onPress={onBack} />
    </View>
  );
  const trailing = (
    <View style={[styles.controls, styles.trailingControls]}>
      {onDiscard && <IconButton icon={Trash} label="Discard draft" onPress={onDiscard} />}
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
  return (
    <TopBar leading={leading} trailing={trailing}>
      <StepIndicator stepIndex={STEPS.indexOf(step)} stepCount={STEPS.length} />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  // Equal widths keep the indicator centred with or without the discard button.
  controls: { flexDirection: 'row', gap: spacing.sm, width: 2 * MIN_TOUCH_SIZE + spacing.sm },
  trailingControls: { justifyContent: 'flex-end' },
});
