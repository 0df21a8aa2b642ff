import { getNextChapter, getPreviousChapter } from '@faith-journal/domain/bible/adjacent-chapters';
import { formatChapter, type ChapterRef } from '@faith-journal/domain/bible/verse-ref';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { IconButton } from '../../ui/icon-button';
import { ToolbarButton } from './toolbar-button';
import { useOpenChapter } from './use-open-chapter';

export function ChapterControls({ chapterRef }: { chapterRef: ChapterRef }): ReactElement {
  const navigation = useAppNavigation();
  const openChapter = useOpenChapter();
  const previousChapter = getPreviousChapter(chapterRef);
  const nextChapter = getNextChapter(chapterRef);
  const title = formatChapter(chapterRef);
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous chapter"
        variant="soft"
        isDisabled={!previousChapter}
        onPress={() => previousChapter && openChapter(previousChapter)}
      />
      <ToolbarButton
        label={title}
        accessibilityLabel={`${title}, choose another chapter`}
        trailingIcon={ChevronDown}
        variant="surface"
        onPress={() => navigation.navigate('BookPicker', { currentChapter: chapterRef })}
      />
      <IconButton
        icon={ChevronRight}
        label="Next chapter"
        variant="soft"
        isDisabled={!nextChapter}
        onPress={() => nextChapter && openChapter(nextChapter)}
      />
    </>
  );
}
