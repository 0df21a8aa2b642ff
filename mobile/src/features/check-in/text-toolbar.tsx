import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { DictationButton } from './dictation-button';
import { DictationStatus } from './dictation-status';
import { EditorMessages } from './editor-messages';
import type { Dictation } from './use-dictation';

interface TextToolbarProps {
  text: string;
  dictation: Dictation;
  saveError: string | null;
  onSave: () => void;
}

export function TextToolbar({
  text,
  dictation,
  saveError,
  onSave,
}: TextToolbarProps): ReactElement {
  const isLargeText = useLargeText();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const status = <DictationStatus dictation={dictation} />;
  return (
    <>
      <EditorMessages text={text} saveError={saveError} dictationFailure={dictation.failure} />
      {isLargeText && !isKeyboardVisible && status}
      <View style={styles.row}>
        <DictationButton dictation={dictation} />
        {!isLargeText && <View style={styles.fill}>{status}</View>}
        <Button
          label="Save"
          onPress={onSave}
          style={isLargeText ? styles.fill : styles.saveButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  saveButton: { minWidth: '31%' },
});
