import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useShowSnackbar } from '../../components/snackbar-provider';
import { SPEECH_FAILURE_MESSAGE, useSpeech } from '../../state/use-speech';
import type { ControlVariant } from '../../ui/control-colors';
import { IconButton } from '../../ui/icon-button';

interface ReadAloudButtonProps {
  /** Names text in the button's label, such as "verse". */
  subject: string;
  text: string;
  variant: ControlVariant;
}

export function ReadAloudButton({ subject, text, variant }: ReadAloudButtonProps): ReactElement {
  const showSnackbar = useShowSnackbar();
  const { isSpeaking, startSpeech, stopSpeech } = useSpeech(() =>
    showSnackbar({ message: SPEECH_FAILURE_MESSAGE }),
  );
  return (
    <IconButton
      icon={isSpeaking ? Square : Volume2}
      label={isSpeaking ? `Stop reading the ${subject}` : `Read the ${subject} aloud`}
      variant={variant}
      onPress={isSpeaking ? stopSpeech : () => startSpeech(text)}
    />
  );
}
