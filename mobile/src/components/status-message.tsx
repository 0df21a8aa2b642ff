import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../state/use-announcement';
import { CenteredMessage } from '../ui/centered-message';
import { IconBadge } from '../ui/icon-badge';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The state of a task, filling the screen and announced to screen readers. */
export function StatusMessage({ icon, ...messageProps }: StatusMessageProps): ReactElement {
  useAnnouncement(`${messageProps.title}. ${messageProps.message}`);
  return <CenteredMessage illustration={<IconBadge icon={icon} />} {...messageProps} />;
}
