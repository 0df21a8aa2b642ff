import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppPressable } from './app-pressable';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { TabList } from './tab-list';
import { createStylesHook } from './theme';
import { MIN_TOUCH_SIZE, radius, SCREEN_PADDING, spacing } from './tokens';
import { LARGE_FONT_SCALE, useLargeText } from './use-large-text';

const TRACK_PADDING = 4;
const LABEL_PADDING = spacing.sm;
const LABEL_FONT_SIZE = 15;
/** An estimate of the mean advance width in Figtree SemiBold. */
const CHARACTER_WIDTH_EM = 0.56;

/** Returns the largest scale at which labels fit in equal segments across the screen. */
function calculateRowFontScale(labels: string[], windowWidth: number): number {
  const segmentWidth = (windowWidth - 2 * SCREEN_PADDING) / labels.length;
  const maxLabelLength = Math.max(...labels.map((label) => label.length));
  const labelWidth = maxLabelLength * CHARACTER_WIDTH_EM * LABEL_FONT_SIZE;
  return Math.max((segmentWidth - 2 * (TRACK_PADDING + LABEL_PADDING)) / labelWidth, 1);
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One row, or one column when a row is too narrow for large text. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const labels = options.map((option) => option.label);
  const rowFontScale = calculateRowFontScale(labels, useWindowDimensions().width);
  const isColumn = isLargeText && rowFontScale < LARGE_FONT_SCALE;
  const maxFontScale = isColumn
    ? MAX_FONT_SCALES.label
    : Math.min(rowFontScale, MAX_FONT_SCALES.label);
  return (
    <TabList aria-label={label} style={[styles.track, isColumn && styles.column]}>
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
                maxFontSizeMultiplier={maxFontScale}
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
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  column: { flexDirection: 'column' },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: LABEL_PADDING,
    borderRadius: radius.card - TRACK_PADDING,
  },
  selectedSegment: {
    backgroundColor: scheme === 'light' ? colors.surface : colors.background,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  label: { fontSize: LABEL_FONT_SIZE },
}));
