import { formatChapter, type ChapterRef } from '@faith-journal/domain/bible/verse-ref';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { updateDevicePreferences } from '../../state/device-preferences';
import { runOptionalWrite } from '../../state/run-optional-write';

/**
 * Returns a function that shows a chapter without growing the stack: it reuses the reader if there
 * is one, and otherwise replaces the calling screen.
 */
export function useOpenChapter(): (chapterRef: ChapterRef) => void {
  const account = useAccount();
  const navigation = useAppNavigation();
  const { accessibility } = useDependencies();
  return (chapterRef) => {
    // merge keeps the reader's translation.
    navigation.popTo(
      'ChapterReader',
      { ...chapterRef, highlightedRef: undefined },
      { merge: true },
    );
    accessibility.announceMessage(formatChapter(chapterRef));
    runOptionalWrite(() => updateDevicePreferences(account, { lastReadChapter: chapterRef }));
  };
}
