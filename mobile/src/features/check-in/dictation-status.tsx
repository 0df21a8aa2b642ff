import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useDependencies } from '../../state/dependencies-context';
import { AppPressable } from '../../ui/app-pressable';
import { useReduceMotion } from '../../ui/reduce-motion';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { ToolbarText } from '../../ui/toolbar-text';
import type { Dictation } from './use-dictation';

const BAR_HEIGHTS = [8, 15, 24, 13, 20, 9];
const BAR_DELAY_MS = 130;
const BAR_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.4 }] } },
  animationDuration: '520ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function ListeningIndicator(): ReactElement {
  const styles = useStyles();
  const isReduceMotionEnabled = useReduceMotion();
  return (
    <View style={styles.indicator}>
      {BAR_HEIGHTS.map((height, index) => (
        <Animated.View
          key={index}
          style={[
            styles.bar,
            { height },
            !isReduceMotionEnabled && { ...BAR_ANIMATION, animationDelay: index * BAR_DELAY_MS },
          ]}
        />
      ))}
      <ToolbarText color="primary" style={styles.label}>
        Listening…
      </ToolbarText>
    </View>
  );
}

function PermissionTip(): ReactElement {
  const { externalLinks } = useDependencies();
  const styles = useStyles();
  return (
    <AppPressable
      role="link"
      aria-label="Dictation is off. Allow in Settings"
      onPress={() => void externalLinks.openSystemSettings()}
      style={styles.tip}
    >
      <ToolbarText color="textMuted">Dictation is off</ToolbarText>
      <ToolbarText variant="smallLabel" color="primary">
        Allow in Settings
      </ToolbarText>
    </AppPressable>
  );
}

export function DictationStatus({ dictation }: { dictation: Dictation }): ReactElement | null {
  if (dictation.isPermissionDenied) return <PermissionTip />;
  return dictation.isListening ? <ListeningIndicator /> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingLeft: spacing.xs },
  bar: { width: 3, borderRadius: radius.pill, backgroundColor: colors.primary },
  label: { flexShrink: 1, marginLeft: spacing.xs },
  tip: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
}));
