import { MAX_ENTRY_TEXT_LENGTH } from '@faith-journal/domain/entries/entry';
import { countCharacters } from '@faith-journal/domain/text/character-count';
import { formatInteger } from '@faith-journal/domain/text/format-count';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RecognitionFailure } from '../../ports/speech-recognizer';
import { useAnnouncement } from '../../state/use-announcement';
import { ToolbarText } from '../../ui/toolbar-text';

const MIN_COUNTER_CHARACTER_COUNT = MAX_ENTRY_TEXT_LENGTH - 500;
const UNAVAILABLE_MESSAGE = 'Dictation isn’t available on this phone right now.';
const DICTATION_FAILURE_MESSAGES: Record<RecognitionFailure, string> = {
  permissionDenied: UNAVAILABLE_MESSAGE,
  unavailable: UNAVAILABLE_MESSAGE,
  interrupted: 'Dictation was interrupted. Your words are still here.',
  transient: 'Dictation stopped. Tap the microphone to try again.',
};

interface EditorMessagesProps {
  text: string;
  saveError: string | null;
  dictationFailure: RecognitionFailure | null;
}

/** The current error, or else a character counter near the limit. */
export function EditorMessages({
  text,
  saveError,
  dictationFailure,
}: EditorMessagesProps): ReactElement | null {
  const message = saveError ?? (dictationFailure && DICTATION_FAILURE_MESSAGES[dictationFailure]);
  const characterCount = countCharacters(text);
  useAnnouncement(message);

  if (message !== null) {
    return (
      <ToolbarText role="alert" color={saveError ? 'danger' : 'textMuted'}>
        {message}
      </ToolbarText>
    );
  }
  if (characterCount < MIN_COUNTER_CHARACTER_COUNT) return null;
  return (
    <ToolbarText
      variant="smallLabel"
      color={characterCount > MAX_ENTRY_TEXT_LENGTH ? 'danger' : 'textMuted'}
      style={styles.counter}
    >
      {formatInteger(characterCount)} of {formatInteger(MAX_ENTRY_TEXT_LENGTH)} characters
    </ToolbarText>
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
});
