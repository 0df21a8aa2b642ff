import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { SaveVerseButton } from '../../components/save-verse-button';
import { IconButton } from '../../ui/icon-button';
import type { DisplayedPassage } from './displayed-passage';
import { ReadAloudButton } from './read-aloud-button';

interface VerseActionsProps {
  passage: DisplayedPassage;
  onShare: () => void;
}

export function VerseActions({ passage, onShare }: VerseActionsProps): ReactElement {
  const { verseRef, verseText } = passage;
  return (
    <>
      {/* The key ends the speech of a translation that is no longer displayed. */}
      <ReadAloudButton
        key={verseText.translation}
        subject="verse"
        text={verseText.text}
        variant="sceneOnSky"
      />
      <IconButton
        icon={Share}
        label={`Share ${formatRef(verseRef)}`}
        variant="sceneOnSky"
        onPress={onShare}
      />
      <SaveVerseButton verseRef={verseRef} variant="sceneOnSky" />
    </>
  );
}
