import { formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { SaveVerseButton } from '../../components/save-verse-button';
import { IconButton } from '../../ui/icon-button';
import { ToolbarButton } from './toolbar-button';

interface SelectionControlsProps {
  verseRef: VerseRef;
  onOpen: () => void;
  onClear: () => void;
}

export function SelectionControls({
  verseRef,
  onOpen,
  onClear,
}: SelectionControlsProps): ReactElement {
  return (
    <>
      <IconButton icon={X} label="Clear selection" variant="soft" onPress={onClear} />
      <ToolbarButton
        label={`Open ${formatRef(verseRef)}`}
        trailingIcon={ChevronRight}
        variant="primary"
        onPress={onOpen}
      />
      <SaveVerseButton verseRef={verseRef} variant="soft" />
    </>
  );
}
