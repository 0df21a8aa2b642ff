import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { VerseText } from '../state/use-verse-text';
import { AppText } from '../ui/app-text';
import { Skeleton } from '../ui/skeleton';

interface ScriptureTextProps {
  verseText: VerseText;
  isOnScene?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A passage's text, or a skeleton while its translation loads. Pair it with TranslationLabel. */
export function ScriptureText({
  verseText,
  isOnScene = false,
  style,
}: ScriptureTextProps): ReactElement {
  if (verseText.isLoading) return <Skeleton lineWidths={['100%', '70%']} isOnScene={isOnScene} />;
  return (
    <AppText variant="scripture" color={isOnScene ? 'sceneText' : 'text'} style={style}>
      {verseText.text}
    </AppText>
  );
}
