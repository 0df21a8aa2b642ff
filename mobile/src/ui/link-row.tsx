import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AppPressable } from './app-pressable';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme';
import { useLargeText } from './use-large-text';

interface LinkRowProps extends Omit<ListRowProps, 'children'> {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <AppPressable
      aria-label={value ? `${rowProps.label}, ${value}` : rowProps.label}
      accessibilityHint={rowProps.description}
      onPress={() => onPress()}
    >
      <ListRow {...rowProps}>
        {value !== undefined && (
          <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES.label}>
            {value}
          </AppText>
        )}
        {!isLargeText && <ChevronRight size={18} color={colors.textMuted} />}
      </ListRow>
    </AppPressable>
  );
}
