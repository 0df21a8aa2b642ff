import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { TabScreenProps } from '../../route-params';
import { useAccountSelector } from '../../state/account-context';
import { isFirstDownloadComplete } from '../../state/sync-status';
import { useEntryIndex } from '../../state/use-entries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { FilteredEntries } from './filtered-entries';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>): ReactElement {
  const hasEntries = useEntryIndex().entryKeys.length > 0;
  const hasWholeJournal = useAccountSelector(isFirstDownloadComplete);
  const startCheckIn = (): void => navigation.navigate('CheckIn');
  const header = (
    <ScreenHeader title="Journal">
      <IconButton
        icon={CalendarDays}
        label="Calendar"
        onPress={() => navigation.navigate('Calendar')}
      />
      <IconButton icon={Plus} label="New check-in" variant="soft" onPress={startCheckIn} />
    </ScreenHeader>
  );

  if (hasWholeJournal && !hasEntries) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          sceneKey="desertRoad"
          title="Your first page is waiting."
          message="Every check-in is kept here, with the verses that came with it."
        >
          <Button isCompact variant="soft" label="Check in" onPress={startCheckIn} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      {header}
      <FilteredEntries />
    </Screen>
  );
}
