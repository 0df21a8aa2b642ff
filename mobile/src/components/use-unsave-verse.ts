import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import { restoreSavedVerse, unsaveVerse } from '../state/saved-verses';
import { useShowSnackbar } from './snackbar-provider';
import { useAccountAction } from './use-account-action';

/** Returns a function that unsaves a verse and offers Undo, which restores its note too. */
export function useUnsaveVerse(): (savedVerse: SavedVerse) => void {
  const removeVerse = useAccountAction(unsaveVerse);
  const restoreVerse = useAccountAction(restoreSavedVerse);
  const showSnackbar = useShowSnackbar();
  return (savedVerse) => {
    if (!removeVerse(savedVerse)) return;
    const reference = formatRef(savedVerse.ref);
    showSnackbar({
      message: savedVerse.note ? `Removed ${reference} and its note` : `Removed ${reference}`,
      action: { label: 'Undo', onPress: () => restoreVerse(savedVerse) },
    });
  };
}
