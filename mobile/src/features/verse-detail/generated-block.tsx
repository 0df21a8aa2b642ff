import type { TextBlock } from '@faith-journal/domain/verses/parse-generated-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PassageQuote } from '../../components/passage-quote';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { radius, spacing } from '../../ui/tokens';
import type { DisplayedPassage } from './displayed-passage';

interface GeneratedBlockProps {
  block: TextBlock;
  passage: DisplayedPassage;
}

export function GeneratedBlock({ block, passage }: GeneratedBlockProps): ReactElement {
  switch (block.type) {
    case 'verse':
      return <PassageQuote verseRef={passage.verseRef} verseText={passage.verseText} />;
    case 'heading':
      return (
        <AppText role="heading" variant="title" style={styles.heading}>
          {block.text}
        </AppText>
      );
    case 'question':
      return (
        <Card tone="primary" style={styles.question}>
          <AppText variant="reading">{block.text}</AppText>
        </Card>
      );
    case 'paragraph':
    case 'step':
      return <AppText variant="reading">{block.text}</AppText>;
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  question: { paddingVertical: spacing.md, borderRadius: radius.control },
});
