import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from './theme';
import { radius } from './tokens';

export function IconBadge({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Icon size={28} strokeWidth={1.8} color={colors.primary} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
}));
