import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { useTheme, type ColorName } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';

export interface IconLabelProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

export function IconLabel({ icon: Icon, color, label }: IconLabelProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <Icon size={15} color={colors[color]} />}
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
