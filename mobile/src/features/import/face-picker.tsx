import { getMoodLabel, MAX_MOOD } from '@faith-journal/domain/entries/mood';
import type { ReactElement } from 'react';
import { useDependencies } from '../../state/dependencies-context';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { MoodFace } from '../../ui/mood-face';
import { MOOD_PALETTES } from '../../ui/mood-palette';
import { createStylesHook } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { useSmallWindow } from '../../ui/use-small-window';

interface FacePickerProps {
  /** Names the group for screen readers. */
  label: string;
  mood: number | undefined;
  onChange: (mood: number) => void;
}

/** The ten moods as radio buttons. Unlike a slider, it can start with no value. */
export function FacePicker({ label, mood, onChange }: FacePickerProps): ReactElement {
  const { haptics } = useDependencies();
  const styles = useStyles();
  const faceSize = useSmallWindow() ? 34 : 46;

  function selectMood(value: number): void {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <Card role="radiogroup" aria-label={label} style={styles.grid}>
      {MOOD_PALETTES.map(({ value }) => (
        <AppPressable
          key={value}
          role="radio"
          aria-label={`${getMoodLabel(value)}, ${value} of ${MAX_MOOD}`}
          aria-checked={value === mood}
          onPress={() => selectMood(value)}
          style={[styles.option, value === mood && styles.selectedOption]}
        >
          <MoodFace mood={value} size={faceSize} />
          <AppText variant="smallLabel" color={value === mood ? 'onPrimary' : 'textMuted'}>
            {value}
          </AppText>
        </AppPressable>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  option: {
    alignItems: 'center',
    // Five to a row. Exactly 20% can wrap after pixel rounding.
    flexBasis: '19%',
    flexGrow: 1,
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
