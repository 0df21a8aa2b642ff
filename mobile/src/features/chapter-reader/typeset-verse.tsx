import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../ui/app-text';

/** Captures the letters after the first in "LORD" and "GOD", which translate the divine name. */
const SMALL_CAPITALS_PATTERN = /((?<=\bL)ORD|(?<=\bG)OD)\b/;

/** Sets the divine name in small capitals, as printed Bibles do. */
export const TypesetVerse = memo(function TypesetVerse({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="reading">
      {text.split(SMALL_CAPITALS_PATTERN).map((part, index) =>
        // split puts each captured group at an odd index.
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.smallCapitals}>
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
});

const styles = StyleSheet.create({
  smallCapitals: { fontSize: 15, letterSpacing: 0.5 },
});
