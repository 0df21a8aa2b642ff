import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Screen } from './screen';
import { ScrollEdge } from './scroll-edge';
import { useTheme } from './theme';
import { SCREEN_PADDING, spacing } from './tokens';
import { useBottomPadding } from './use-bottom-padding';

interface ScrollScreenProps {
  /** Fixed above the content: a ScreenHeader or a TopBar. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard while that is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollScreen({
  header,
  footer,
  contentStyle,
  scrollViewRef,
  children,
}: ScrollScreenProps): ReactElement {
  const { background } = useTheme().colors;
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - paddingBottom}
        style={styles.container}
      >
        {header}
        <ScrollEdge>
          {(scrollProps) => (
            <ScrollView
              {...scrollProps}
              ref={scrollViewRef}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
            >
              {children}
            </ScrollView>
          )}
        </ScrollEdge>
        {footer && (
          <View style={[styles.footer, { paddingBottom }]}>
            <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    right: 0,
    left: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
});
