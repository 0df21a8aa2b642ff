import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { isJoinedNote } from '@faith-journal/domain/sync/joined-note';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PassageQuote } from '../../components/passage-quote';
import type { StackScreenProps } from '../../route-params';
import { useVerseText } from '../../state/use-verse-text';
import { Notice } from '../../ui/notice';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { ToolbarText } from '../../ui/toolbar-text';
import { useLargeText } from '../../ui/use-large-text';
import { useSmallWindow } from '../../ui/use-small-window';
import { WritingInput } from '../../ui/writing-input';
import { NoteToolbar } from './note-toolbar';
import { useNoteEditor } from './use-note-editor';

/** A longer passage would leave the input no space above the keyboard. */
const MAX_PASSAGE_LENGTH_WITH_KEYBOARD = 130;

export function VerseNoteScreen({
  navigation,
  route,
}: StackScreenProps<'VerseNote'>): ReactElement {
  const { savedVerse } = route.params;
  const { ref: verseRef } = savedVerse;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useLargeText();
  const isSmallWindow = useSmallWindow();
  const verseText = useVerseText(verseRef);
  const { text, hasWriteFailed, changeText } = useNoteEditor(savedVerse);
  const fitsWithKeyboard =
    !isSmallWindow && verseText.text.length <= MAX_PASSAGE_LENGTH_WITH_KEYBOARD;
  const isPassageShown = !isLargeText && (!isKeyboardVisible || fitsWithKeyboard);
  const closeScreen = (): void => navigation.goBack();
  return (
    <ScrollScreen
      header={<ScreenHeader title="Your note" onBack={closeScreen} />}
      footer={
        <NoteToolbar
          text={text}
          isChanged={text !== (savedVerse.note ?? '')}
          hasWriteFailed={hasWriteFailed}
          onSave={closeScreen}
        />
      }
      contentStyle={styles.content}
    >
      {isPassageShown ? (
        <PassageQuote verseRef={verseRef} verseText={verseText} />
      ) : (
        <ToolbarText variant="overline" color="accent">
          {formatRef(verseRef)}
        </ToolbarText>
      )}
      {!isKeyboardVisible && isJoinedNote(text) && (
        <Notice
          icon={Merge}
          title="Two versions, both kept"
          message="This note was changed in two places, and no words were lost."
        />
      )}
      <WritingInput
        aria-label="Your note"
        value={text}
        onChangeText={changeText}
        autoFocus={text === ''}
        placeholder={`What does ${formatRef(verseRef)} say to you?`}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: 0 },
});
