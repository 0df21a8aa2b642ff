import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPEECH_FAILURE_MESSAGE } from '../../state/use-speech';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/tokens';
import type { ReadAloudState } from './use-prayer-steps';

interface PrayerControlsProps {
  readAloudState: ReadAloudState;
  nextLabel: string;
  onToggleReadAloud: () => void;
  onNext: () => void;
}

export function PrayerControls({
  readAloudState,
  nextLabel,
  onToggleReadAloud,
  onNext,
}: PrayerControlsProps): ReactElement {
  return (
    <>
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
          onPress={onToggleReadAloud}
          style={styles.readAloudButton}
        />
        <Button
          variant="scenePrimary"
          label={nextLabel}
          onPress={onNext}
          style={styles.nextButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  readAloudButton: { width: 54, height: 54 },
  nextButton: { flex: 1 },
});
