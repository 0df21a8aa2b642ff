import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Screen } from './screen';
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
  const { background, outline } = useTheme().colors;
  const paddingBottom = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - paddingBottom}
        style={styles.container}
      >
        {header}
        <View style={[styles.topEdge, isScrolled && { backgroundColor: outline }]} />
        <ScrollView
          ref={scrollViewRef}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
          scrollEventThrottle={16}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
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
  // Marks the line at which scrolled content is clipped.
  topEdge: { height: StyleSheet.hairlineWidth, marginTop: spacing.xs, opacity: 0.4 },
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
