import type { GeneratedTextKind } from '@faith-journal/domain/verses/generated-text';
import { parseGeneratedText } from '@faith-journal/domain/verses/parse-generated-text';
import { getSettingLabel } from '@faith-journal/domain/verses/story-settings';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import type { GeneratedTextState } from '../../state/use-generated-text';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { EntranceView } from '../../ui/entrance-view';
import { spacing } from '../../ui/tokens';
import type { DisplayedPassage } from './displayed-passage';
import { GeneratedBlock } from './generated-block';
import { ReadAloudButton } from './read-aloud-button';
import { ReportRow } from './report-row';

interface GeneratedArticleProps {
  kind: GeneratedTextKind;
  passage: DisplayedPassage;
  generatedText: Extract<GeneratedTextState, { status: 'ready' }>;
}

export function GeneratedArticle({
  kind,
  passage,
  generatedText,
}: GeneratedArticleProps): ReactElement {
  const { text, settingIndex, reportText } = generatedText;
  const { verseRef, translation, verseText } = passage;
  const navigation = useAppNavigation();
  const blocks = parseGeneratedText(text);
  const spokenText = blocks
    .map((block) => (block.type === 'verse' ? verseText.text : block.text))
    .join('\n');
  return (
    <EntranceView>
      <View style={styles.header}>
        <AppText variant="overline" color="accent" style={styles.credit}>
          {kind === 'story' && `${getSettingLabel(settingIndex)} · `}A {kind} written by AI
        </AppText>
        <ReadAloudButton subject={kind} text={spokenText} variant="plain" />
      </View>
      <View style={styles.blocks}>
        {kind === 'prayer' && (
          <Button
            icon={MoonStar}
            label="Pray step by step"
            onPress={() =>
              navigation.navigate('GuidedPrayer', { ref: verseRef, translation, prayerText: text })
            }
            style={styles.prayerButton}
          />
        )}
        {blocks.map((block, index) => (
          <GeneratedBlock key={index} block={block} passage={passage} />
        ))}
        <ReportRow kind={kind} reportText={reportText} />
      </View>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  credit: { flex: 1, paddingVertical: spacing.sm },
  blocks: { gap: spacing.md },
  prayerButton: { marginBottom: spacing.xs },
});
