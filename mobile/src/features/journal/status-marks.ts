import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import type { EntryStatus } from '../../state/sync-status';
import type { IconLabelProps } from './icon-label';

export function listStatusMarks(status: EntryStatus): IconLabelProps[] {
  const marks: IconLabelProps[] = [];
  if (status.rejectionReason !== null) {
    marks.push({ icon: CloudAlert, color: 'danger', label: 'Saved only on this phone' });
  } else if (status.isQueued) {
    marks.push({ icon: CloudUpload, color: 'textMuted', label: 'Waiting to sync' });
  }
  if (status.isConflictCopy) marks.push({ icon: Copy, color: 'accent', label: 'Second copy' });
  return marks;
}
