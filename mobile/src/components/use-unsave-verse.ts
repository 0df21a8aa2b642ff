import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import { useAccount } from '../state/account-context';
import { restoreSavedVerse, unsaveVerse } from '../state/saved-verses';
import { useShowSnackbar } from './snackbar-provider';

/** Returns a function that unsaves a verse and offers Undo, which restores its note too. */
export function useUnsaveVerse(): (savedVerse: SavedVerse) => void {
  const account = useAccount();
  const showSnackbar = useShowSnackbar();
  return (savedVerse) => {
    unsaveVerse(account, savedVerse);
    const reference = formatRef(savedVerse.ref);
    showSnackbar({
      message: savedVerse.note ? `Removed ${reference} and its note` : `Removed ${reference}`,
      action: { label: 'Undo', onPress: () => restoreSavedVerse(account, savedVerse) },
    });
  };
}
