import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { useTheme } from './theme';
import { sceneColors } from './tokens';

interface SwitchRowProps extends Omit<ListRowProps, 'children'> {
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow {...rowProps}>
      <Switch
        accessible
        accessibilityLabel={rowProps.label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={sceneColors.text}
      />
    </ListRow>
  );
}
