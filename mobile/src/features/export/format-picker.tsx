import Archive from 'lucide-react-native/icons/archive';
import BookText from 'lucide-react-native/icons/book-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../ui/option-card';
import { useTheme } from '../../ui/theme';
import type { ExportFormat } from './use-export';

const FORMAT_OPTIONS = [
  {
    value: 'JSON',
    Icon: Archive,
    title: 'A backup (JSON)',
    description: 'A file you can import again',
  },
  {
    value: 'PDF',
    Icon: BookText,
    title: 'A book (PDF)',
    description: 'Month by month, to read or print',
  },
] as const;

interface FormatPickerProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ format, onChange }: FormatPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="File format" style={styles.options}>
      {FORMAT_OPTIONS.map(({ value, Icon, title, description }) => (
        <OptionCard
          key={value}
          title={title}
          description={description}
          illustration={<Icon size={26} strokeWidth={1.6} color={colors.primary} />}
          isSelected={value === format}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
});
