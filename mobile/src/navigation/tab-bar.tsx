import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { TabList } from '../ui/tab-list';
import { createStylesHook, useTheme } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';

const ICON_SIZE = 22;
// Four labels share the width. iOS shows the label enlarged on a long press instead.
const MAX_LABEL_FONT_SCALE = 1.15;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }): void {
    // A focused list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const label = options?.title ?? route.name;
        const isSelected = index === state.index;
        const colorName = isSelected ? 'primary' : 'textMuted';
        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              {options?.tabBarIcon?.({
                focused: isSelected,
                color: colors[colorName],
                size: ICON_SIZE,
              })}
            </View>
            <AppText
              variant={isSelected ? 'smallLabel' : 'caption'}
              color={colorName}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: spacing.sm },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIcon: { backgroundColor: colors.primarySoft },
  label: { fontSize: 12, lineHeight: 16 },
}));
