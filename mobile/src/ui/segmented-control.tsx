import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { TabList } from './tab-list';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { useLargeText } from './use-large-text';

const TRACK_PADDING = 4;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <TabList aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchArea, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                isCentered
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - TRACK_PADDING,
  },
  selectedSegment: {
    backgroundColor: scheme === 'light' ? colors.surface : colors.background,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  label: { fontSize: 15 },
}));
