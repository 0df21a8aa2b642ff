import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { BackButton } from '../../ui/back-button';
import { IconButton } from '../../ui/icon-button';
import { StepIndicator } from '../../ui/step-indicator';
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
  const trailing = (
    <>
      {onDiscard && <IconButton icon={Trash} label="Discard draft" onPress={onDiscard} />}
      <IconButton icon={X} label="Close" onPress={onClose} />
    </>
  );
  return (
    <TopBar leading={<BackButton onPress={onBack} />} trailing={trailing}>
      <StepIndicator stepIndex={STEPS.indexOf(step)} stepCount={STEPS.length} />
    </TopBar>
  );
}
