import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import type { ControlVariant } from './control-colors';
import { IconButton } from './icon-button';

interface BackButtonProps {
  onPress: () => void;
  variant?: ControlVariant;
}

export function BackButton({ onPress, variant }: BackButtonProps): ReactElement {
  return <IconButton icon={ChevronLeft} label="Back" variant={variant} onPress={onPress} />;
}
