import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EntranceView } from './entrance-view';
import { createStylesHook } from './theme';
import { radius, sceneColors, SCREEN_PADDING, spacing } from './tokens';
import { useBottomPadding } from './use-bottom-padding';

/**
 * Covers its parent, which must set aria-hidden on the covered content. It is a view rather than
 * a Modal, so that the app lock's cover hides it too.
 */
export function BottomSheet({
  label,
  footer,
  children,
}: {
  label: string;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}
    >
      <StatusBar style="light" />
      <EntranceView style={styles.sheet}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>}
      </EntranceView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    backgroundColor: sceneColors.scrim,
  },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: radius.hero },
  footer: { paddingTop: spacing.md },
}));
