import {
  TRANSLATION_NAMES,
  TRANSLATIONS,
  type Translation,
} from '@faith-journal/domain/bible/translations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvailableTranslations } from '../../state/use-verse-text';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { useControlColors } from '../../ui/control-colors';
import { radius, sceneColors, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

interface TranslationChipProps {
  translation: Translation;
  isSelected: boolean;
  isAvailable: boolean;
  onPress: () => void;
}

function TranslationChip({
  translation,
  isSelected,
  isAvailable,
  onPress,
}: TranslationChipProps): ReactElement {
  const { backgroundColor, color } = useControlColors(
    isSelected ? 'scenePrimary' : 'sceneOnGround',
  );
  const isLargeText = useLargeText();
  return (
    <AppPressable
      role="radio"
      aria-label={isAvailable ? translation : `${translation}, not available`}
      aria-checked={isSelected}
      accessibilityHint={TRANSLATION_NAMES[translation]}
      onPress={onPress}
      style={[styles.touchArea, isLargeText && styles.wideTouchArea]}
    >
      <View
        style={[
          styles.chip,
          isAvailable || isSelected ? { backgroundColor } : styles.unavailableChip,
        ]}
      >
        <AppText variant="smallLabel" isCentered style={{ color }}>
          {translation}
        </AppText>
      </View>
    </AppPressable>
  );
}

interface TranslationSwitcherProps {
  value: Translation;
  onChange: (translation: Translation) => void;
}

export function TranslationSwitcher({ value, onChange }: TranslationSwitcherProps): ReactElement {
  const availableTranslations = useAvailableTranslations();
  const unavailableTranslations = TRANSLATIONS.filter(
    (translation) => !availableTranslations.includes(translation),
  );
  return (
    <>
      <View role="radiogroup" aria-label="Translation" style={styles.row}>
        {TRANSLATIONS.map((translation) => (
          <TranslationChip
            key={translation}
            translation={translation}
            isSelected={translation === value}
            isAvailable={availableTranslations.includes(translation)}
            onPress={() => onChange(translation)}
          />
        ))}
      </View>
      {unavailableTranslations.length > 0 && (
        <AppText variant="caption" color="sceneTextMuted" style={styles.caption}>
          Not available right now: {unavailableTranslations.join(', ')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchArea: { flexGrow: 1, minWidth: 50, paddingVertical: spacing.xs },
  wideTouchArea: { minWidth: '30%' },
  chip: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  unavailableChip: { borderWidth: 1, borderColor: sceneColors.controlLight },
  caption: { marginTop: spacing.sm },
});
