import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../state/dependencies-context';
import { AppPressable } from '../../ui/app-pressable';
import { createStylesHook, useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import type { Dictation } from './use-dictation';

export function DictationButton({ dictation }: { dictation: Dictation }): ReactElement {
  const { haptics } = useDependencies();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isListening, isPermissionDenied } = dictation;
  const Icon = isPermissionDenied ? MicOff : Mic;

  function toggleDictation(): void {
    // No announcement: the microphone would transcribe the screen reader.
    haptics.playSelection();
    if (isListening) void dictation.stopDictation();
    else dictation.startDictation();
  }

  return (
    <AppPressable
      aria-label={isListening ? 'Stop dictation' : 'Dictate'}
      disabled={isPermissionDenied}
      onPress={toggleDictation}
      style={[styles.button, isListening && styles.listeningButton]}
    >
      {isListening ? (
        <View style={styles.stopIcon} />
      ) : (
        <Icon size={23} strokeWidth={1.9} color={colors.primary} />
      )}
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  listeningButton: {
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 6px ${colors.primarySoft}`,
  },
  stopIcon: { width: 16, height: 16, borderRadius: 3, backgroundColor: colors.onPrimary },
}));
