import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';

interface PeriodStepperProps {
  /** Completes the labels "Previous" and "Next". */
  periodName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  /** Receives -1 for the previous period and 1 for the next. */
  onStep: (direction: number) => void;
}

export function PeriodStepper({
  periodName,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodStepperProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${periodName}`}
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${periodName}`}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
