import type { Entry } from '@faith-journal/domain/entries/entry';
import { describeRejection } from '@faith-journal/domain/text/describe-rejection';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useEntry, useEntryStatus } from '../../state/use-entries';
import { useSyncFailure } from '../../state/use-sync-status';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

function ConflictNotice({ entry }: { entry: Entry }): ReactElement {
  const navigation = useAppNavigation();
  const originalEntry = useEntry(entry.writeIds[0] ?? entry.id);
  const outcome = originalEntry
    ? 'Both versions were kept, so no words were lost.'
    : 'The other version was deleted, and this one was kept.';
  return (
    <Notice
      icon={Copy}
      title="Second copy"
      message={`This entry was changed on two devices. ${outcome}`}
    >
      {originalEntry && (
        <Button
          isCompact
          variant="surface"
          label="See the other version"
          onPress={() => navigation.push('EntryDetail', { entryId: originalEntry.id })}
        />
      )}
    </Notice>
  );
}

export function EntryNotices({ entry }: { entry: Entry }): ReactElement {
  const navigation = useAppNavigation();
  const { isQueued, rejectionReason, isConflictCopy, hasDraft } = useEntryStatus(entry);
  // While sync works, the upload ends too soon for a notice to be read.
  const isSyncDelayed = useSyncFailure() !== null && isQueued && rejectionReason === null;
  // EntryVerses shows its own connection notice until the verses are ready.
  const isSyncNoticeVisible = isSyncDelayed && entry.recState === 'ready';
  const openEditor = (): void => navigation.navigate('CheckIn', { entryId: entry.id });
  return (
    <>
      {isSyncNoticeVisible && (
        <Notice
          icon={CloudUpload}
          title="Waiting to sync"
          message="This entry is safe here, and will reach your account once there is a connection."
        />
      )}
      {rejectionReason !== null && (
        <Notice
          icon={CloudAlert}
          title="Saved only on this phone"
          message={`${describeRejection(rejectionReason, 'entry')} Every word is still here.`}
        >
          <Button isCompact variant="surface" label="Edit and try again" onPress={openEditor} />
        </Notice>
      )}
      {isConflictCopy && <ConflictNotice entry={entry} />}
      {hasDraft && (
        <Notice icon={PencilLine} message="You have changes to this entry that aren’t saved yet.">
          <Button isCompact variant="surface" label="Continue your edit" onPress={openEditor} />
        </Notice>
      )}
    </>
  );
}
