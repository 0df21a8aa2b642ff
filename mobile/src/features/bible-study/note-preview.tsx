import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { createExcerpt } from '@faith-journal/domain/text/create-excerpt';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAccountSelector } from '../../state/account-context';
import { getNoteDraft } from '../../state/note-drafts';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';

/** The start of the note or of its draft, or an invitation to write one. It opens the editor. */
export function NotePreview({ savedVerse }: { savedVerse: SavedVerse }): ReactElement {
  const { ref: verseRef, note } = savedVerse;
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const draft = useAccountSelector((account) => getNoteDraft(account, verseRef));
  const excerpt = createExcerpt(draft?.text ?? note ?? '');
  const reference = formatRef(verseRef);
  const openEditor = (): void => navigation.navigate('VerseNote', { savedVerse });

  if (excerpt === '') {
    return (
      <AppPressable
        aria-label={`Add a note to ${reference}`}
        onPress={openEditor}
        style={styles.addButton}
      >
        <Pencil size={15} color={colors.textMuted} />
        <AppText variant="caption" color="textMuted">
          Add a note
        </AppText>
      </AppPressable>
    );
  }
  return (
    <AppPressable
      aria-label={`${draft ? 'Finish' : 'Edit'} your note on ${reference}. ${excerpt}`}
      onPress={openEditor}
      style={styles.note}
    >
      {draft && (
        <AppText variant="overline" color="accent">
          Draft · tap to finish
        </AppText>
      )}
      <AppText variant="caption" numberOfLines={4}>
        {excerpt}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    // The touch area extends into the card's spacing.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  note: {
    justifyContent: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
