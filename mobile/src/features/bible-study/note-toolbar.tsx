import { countCharacters } from '@faith-journal/domain/text/character-count';
import { formatCount, formatInteger } from '@faith-journal/domain/text/format-count';
import { MAX_NOTE_LENGTH } from '@faith-journal/domain/verses/saved-verse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../state/use-announcement';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/tokens';
import { ToolbarText } from '../../ui/toolbar-text';

const STORAGE_ERROR =
  'This note couldn’t be stored. Free some space on your phone, then save again.';

interface NoteToolbarProps {
  text: string;
  /** The length limit does not apply to an unchanged note, which a conflict may have joined. */
  isChanged: boolean;
  hasWriteFailed: boolean;
  onSave: () => void;
}

export function NoteToolbar({
  text,
  isChanged,
  hasWriteFailed,
  onSave,
}: NoteToolbarProps): ReactElement {
  const characterCount = countCharacters(text);
  const excessCount = characterCount - MAX_NOTE_LENGTH;
  const isTooLong = isChanged && excessCount > 0;
  const lengthError = `To save changes, shorten this by ${formatCount(excessCount, 'character')}. Every word is kept until then.`;
  // The announcement omits the count, which would repeat it on every keystroke.
  useAnnouncement(isTooLong ? 'This note is over the length limit' : null);
  useAnnouncement(hasWriteFailed ? STORAGE_ERROR : null);
  return (
    <>
      {(hasWriteFailed || isTooLong) && (
        <ToolbarText role="alert" color="danger">
          {hasWriteFailed ? STORAGE_ERROR : lengthError}
        </ToolbarText>
      )}
      <View style={styles.row}>
        <ToolbarText color={isTooLong ? 'danger' : 'textMuted'} style={styles.counter}>
          {formatInteger(characterCount)} of {formatInteger(MAX_NOTE_LENGTH)} characters
        </ToolbarText>
        <Button label="Save" isDisabled={isTooLong} onPress={onSave} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  counter: { flex: 1, fontVariant: ['tabular-nums'] },
  button: { minWidth: '31%' },
});
