import { RECOMMENDATION_COUNT } from '@faith-journal/domain/entries/recommendation';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { EntranceView } from '../ui/entrance-view';
import { Skeleton } from '../ui/skeleton';
import { spacing } from '../ui/tokens';

const MESSAGE_INTERVAL_MS = 3000;
// Keeps every message on one line, so that the skeletons do not move as the messages rotate.
const MAX_FONT_SCALE = 1.4;
const MESSAGES = [
  'Finding verses for you…',
  'Take a slow breath…',
  'Turning the pages…',
  'There is no hurry here…',
];

export function VersesLoading(): ReactElement {
  const [messageIndex, setMessageIndex] = useState(0);

  useEffect(() => {
    const interval = setInterval(
      () => setMessageIndex((index) => (index + 1) % MESSAGES.length),
      MESSAGE_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <View accessible role="progressbar" aria-label="Finding verses" style={styles.list}>
      <EntranceView key={messageIndex}>
        <AppText variant="reading" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {MESSAGES[messageIndex]}
        </AppText>
      </EntranceView>
      {Array.from({ length: RECOMMENDATION_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton lineWidths={['36%', '100%', '88%', '60%']} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
