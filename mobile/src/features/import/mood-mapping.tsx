import type { UnknownMood } from '@faith-journal/domain/import/plan-import';
import { formatEntryCount } from '@faith-journal/domain/text/format-journal-size';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../state/use-announcement';
import { AppText } from '../../ui/app-text';
import { EntranceView } from '../../ui/entrance-view';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { FacePicker } from './face-picker';
import { MoodSky } from './mood-sky';

interface MoodMappingProps {
  unknownMood: UnknownMood;
  stepLabel: string;
  /** Undefined until the user chooses. */
  mood: number | undefined;
  onChange: (mood: number) => void;
}

export function MoodMapping({
  unknownMood,
  stepLabel,
  mood,
  onChange,
}: MoodMappingProps): ReactElement {
  const isLargeText = useLargeText();
  const question = `How does “${unknownMood.name}” feel?`;
  useAnnouncement(`${stepLabel}. ${question}`);
  return (
    <EntranceView style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="overline" color="textMuted">
          {[stepLabel, formatEntryCount(unknownMood.entryCount)].join(isLargeText ? '\n' : ' · ')}
        </AppText>
        <AppText role="heading" variant="title">
          {question}
        </AppText>
      </View>
      {!isLargeText && <MoodSky mood={mood} />}
      <FacePicker label={question} mood={mood} onChange={onChange} />
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  heading: { gap: spacing.xs },
});
