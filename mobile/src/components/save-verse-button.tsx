import { formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useAccount } from '../state/account-context';
import { useDependencies } from '../state/dependencies-context';
import { saveVerse } from '../state/saved-verses';
import { useSavedVerse } from '../state/use-saved-verses';
import type { ControlVariant } from '../ui/control-colors';
import { IconButton } from '../ui/icon-button';
import { useUnsaveVerse } from './use-unsave-verse';

interface SaveVerseButtonProps {
  verseRef: VerseRef;
  variant?: ControlVariant;
}

export function SaveVerseButton({
  verseRef,
  variant = 'plain',
}: SaveVerseButtonProps): ReactElement {
  const account = useAccount();
  const { accessibility, haptics } = useDependencies();
  const savedVerse = useSavedVerse(verseRef);
  const unsaveVerse = useUnsaveVerse();

  function toggleSaved(): void {
    haptics.playSelection();
    if (savedVerse) {
      unsaveVerse(savedVerse);
    } else {
      saveVerse(account, verseRef);
      accessibility.announceMessage('Saved to Bible Study');
    }
  }

  return (
    <IconButton
      icon={Bookmark}
      label={`Save ${formatRef(verseRef)}`}
      variant={variant}
      isSelected={savedVerse !== undefined}
      onPress={toggleSaved}
    />
  );
}
