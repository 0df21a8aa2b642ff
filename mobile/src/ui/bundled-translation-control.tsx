import {
  isBundledTranslation,
  TRANSLATIONS,
  type BundledTranslation,
} from '@faith-journal/domain/bible/translations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from './segmented-control';

const OPTIONS = TRANSLATIONS.filter(isBundledTranslation).map((value) => ({ value, label: value }));

interface BundledTranslationControlProps {
  value: BundledTranslation;
  onChange: (translation: BundledTranslation) => void;
}

export function BundledTranslationControl(props: BundledTranslationControlProps): ReactElement {
  return (
    <View style={styles.control}>
      <SegmentedControl label="Translation" options={OPTIONS} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minWidth: 148 },
});
