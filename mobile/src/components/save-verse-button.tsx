import { formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useDependencies } from '../state/dependencies-context';
import { saveVerse } from '../state/saved-verses';
import { useSavedVerse } from '../state/use-saved-verses';
import type { ControlVariant } from '../ui/control-colors';
import { IconButton } from '../ui/icon-button';
import { useUnsaveVerse } from './use-unsave-verse';
import { useAccountAction } from './use-account-action';

interface SaveVerseButtonProps {
  verseRef: VerseRef;
  variant?: ControlVariant;
}

export function SaveVerseButton({
  verseRef,
  variant = 'plain',
}: SaveVerseButtonProps): ReactElement {
  const addSavedVerse = useAccountAction(saveVerse);
  const { accessibility, haptics } = useDependencies();
  const savedVerse = useSavedVerse(verseRef);
  const unsaveVerse = useUnsaveVerse();

  function toggleSaved(): void {
    haptics.playSelection();
    if (savedVerse) {
      unsaveVerse(savedVerse);
    } else if (addSavedVerse(verseRef)) {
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
