import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import { useDependencies } from '../state/dependencies-context';
import { restoreSavedVerse, unsaveVerse } from '../state/saved-verses';
import { useShowSnackbar } from './snackbar-provider';
import { useAccountAction } from './use-account-action';

/**
 * Returns a function that unsaves a verse and offers Undo, which restores its note too. A verse
 * with a note needs a confirmation first, because Undo expires and any other snackbar replaces it.
 */
export function useUnsaveVerse(): (savedVerse: SavedVerse) => void {
  const { dialogs } = useDependencies();
  const removeVerse = useAccountAction(unsaveVerse);
  const restoreVerse = useAccountAction(restoreSavedVerse);
  const showSnackbar = useShowSnackbar();

  function removeWithUndo(savedVerse: SavedVerse): void {
    if (!removeVerse(savedVerse)) return;
    const reference = formatRef(savedVerse.ref);
    showSnackbar({
      message: savedVerse.note ? `Removed ${reference} and its note` : `Removed ${reference}`,
      action: { label: 'Undo', onPress: () => restoreVerse(savedVerse) },
    });
  }

  async function confirmRemoval(savedVerse: SavedVerse): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Remove verse and note?',
      message: `Saving ${formatRef(savedVerse.ref)} again won’t bring your note back.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) removeWithUndo(savedVerse);
  }

  return (savedVerse) => {
    if (savedVerse.note) void confirmRemoval(savedVerse);
    else removeWithUndo(savedVerse);
  };
}
