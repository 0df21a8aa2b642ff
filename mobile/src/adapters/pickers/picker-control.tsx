import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';

interface PickerControlProps {
  accessibilityLabel: string;
  /** Shown on Android. iOS formats the value itself. */
  valueText: string;
  options: {
    mode: 'date' | 'time';
    value: Date;
    timeZoneName: string;
    minimumDate?: Date;
    maximumDate?: Date;
    is24Hour?: boolean;
    onValueChange: (event: unknown, value: Date) => void;
  };
}

function IosPickerControl({ accessibilityLabel, options }: PickerControlProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      {...options}
      accessibilityLabel={accessibilityLabel}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.primary}
    />
  );
}

function AndroidPickerControl({
  accessibilityLabel,
  valueText,
  options,
}: PickerControlProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      onPress={() => DateTimePickerAndroid.open(options)}
      style={styles.value}
    >
      <AppText variant="label" color="primary">
        {valueText}
      </AppText>
    </AppPressable>
  );
}

export const PickerControl = Platform.OS === 'ios' ? IosPickerControl : AndroidPickerControl;

const useStyles = createStylesHook(({ colors }) => ({
  value: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
  },
}));
