import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useShowSnackbar } from '../../components/snackbar-provider';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { discardUnreadableValues } from '../../state/unreadable-values';
import { useUnreadableValues } from '../../state/use-sync-status';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Reports unsynced records that failed validation, and lets the user keep their raw text. */
export function UnreadableValuesNotice(): ReactElement | null {
  const account = useAccount();
  const { dialogs, fileTransfer } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const unreadableValues = useUnreadableValues();

  function shareValues(): void {
    fileTransfer
      .shareJson('recovered-writing.json', JSON.stringify(unreadableValues, null, 2))
      .catch(() => showSnackbar({ message: 'The copy couldn’t be made. Please try again.' }));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Remove the damaged writing?',
      message: 'Unless you saved a copy, it can’t be brought back.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) discardUnreadableValues(account);
  }

  if (unreadableValues.length === 0) return null;
  return (
    <Notice
      icon={CircleAlert}
      title="Some recent writing was damaged"
      message="It hadn’t synced yet. What remains of it is kept, and you can save it as a file."
    >
      <Button isCompact variant="surface" label="Save a copy" onPress={shareValues} />
      <Button isCompact variant="plain" label="Remove" onPress={() => void confirmDiscard()} />
    </Notice>
  );
}
