import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactElement } from 'react';
import type { TabScreenProps } from '../../route-params';
import { useSavedVerses } from '../../state/use-saved-verses';
import { useDevicePreferences } from '../../state/use-settings';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { EmptyStudy } from './empty-study';
import { SavedVerseList } from './saved-verse-list';

export function BibleStudyScreen({ navigation }: TabScreenProps<'BibleStudy'>): ReactElement {
  const savedVerses = useSavedVerses();
  const { lastReadChapter } = useDevicePreferences();

  function openReader(): void {
    if (lastReadChapter) navigation.navigate('ChapterReader', lastReadChapter);
    else navigation.navigate('BookPicker');
  }

  return (
    <Screen>
      <ScreenHeader title="Bible Study">
        <IconButton icon={BookOpenText} label="Read the Bible" onPress={openReader} />
      </ScreenHeader>
      {savedVerses.length > 0 ? <SavedVerseList savedVerses={savedVerses} /> : <EmptyStudy />}
    </Screen>
  );
}
