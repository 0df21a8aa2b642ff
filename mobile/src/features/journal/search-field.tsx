import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALES } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

const LABEL = 'Search your entries';
const ICON_SIZE = 18;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ value, onChange, onFocus }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        <Search size={ICON_SIZE} color={colors.textMuted} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder={isLargeText ? 'Search' : LABEL}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // The input covers the icon, so that a press on the icon focuses it.
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg + ICON_SIZE + spacing.sm,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
