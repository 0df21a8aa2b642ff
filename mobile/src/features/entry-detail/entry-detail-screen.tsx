import type { Entry } from '@faith-journal/domain/entries/entry';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useShowSnackbar } from '../../components/snackbar-provider';
import type { StackScreenProps } from '../../route-params';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { deleteEntry } from '../../state/entry-actions';
import { useAnnouncement } from '../../state/use-announcement';
import { useEntry } from '../../state/use-entries';
import { BackButton } from '../../ui/back-button';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ScrollScreen } from '../../ui/scroll-screen';
import { TopBar } from '../../ui/top-bar';
import { EntryContent } from './entry-content';

const DELETED_TITLE = 'This entry was deleted';

function DeletedEntryMessage({ onBack }: { onBack: () => void }): ReactElement {
  useAnnouncement(DELETED_TITLE);
  return (
    <EmptyState
      sceneKey="desertRoad"
      title={DELETED_TITLE}
      message="It was removed from your journal, most likely on another device."
    >
      <Button isCompact variant="soft" label="Go back" onPress={onBack} />
    </EmptyState>
  );
}

export function EntryDetailScreen({
  navigation,
  route,
}: StackScreenProps<'EntryDetail'>): ReactElement {
  const account = useAccount();
  const { dialogs } = useDependencies();
  const showSnackbar = useShowSnackbar();
  // Keeps an entry that was deleted here on the screen during the closing transition.
  const [deletedEntry, setDeletedEntry] = useState<Entry>();
  const entry = useEntry(route.params.entryId) ?? deletedEntry;
  const goBack = (): void => navigation.goBack();
  const backButton = <BackButton onPress={goBack} />;

  async function confirmDeletion(shownEntry: Entry): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this entry?',
      message:
        'It will be removed from all your devices and can’t be brought back. Verses you saved stay in Bible Study.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      deleteEntry(account, shownEntry);
    } catch {
      return showSnackbar({
        message: 'This couldn’t be deleted. Free some space on your phone, then try again.',
      });
    }
    setDeletedEntry(shownEntry);
    goBack();
    showSnackbar({ message: 'Entry deleted' });
  }

  if (!entry) {
    return (
      <ScrollScreen header={<TopBar leading={backButton} />}>
        <DeletedEntryMessage onBack={goBack} />
      </ScrollScreen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit entry"
        onPress={() => navigation.navigate('CheckIn', { entryId: entry.id })}
      />
      <IconButton icon={Trash} label="Delete entry" onPress={() => void confirmDeletion(entry)} />
    </>
  );
  return (
    <ScrollScreen header={<TopBar leading={backButton} trailing={actions} />}>
      <EntryContent entry={entry} />
    </ScrollScreen>
  );
}
