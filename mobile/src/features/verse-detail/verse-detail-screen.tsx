import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiConsentSheet } from '../../components/ai-consent-sheet';
import { useAccountAction } from '../../components/use-account-action';
import type { StackScreenProps } from '../../route-params';
import { answerAiConsent } from '../../state/entry-actions';
import { useSettings } from '../../state/use-settings';
import { useVerseText } from '../../state/use-verse-text';
import { SceneScreen } from './scene-screen';
import { ShareSheet } from './share-sheet';
import { useSettingIndex } from './use-setting-index';
import { VerseActions } from './verse-actions';
import { VerseEntries } from './verse-entries';
import { VerseHero } from './verse-hero';
import { VersePanels } from './verse-panels';

export function VerseDetailScreen({
  navigation,
  route,
}: StackScreenProps<'VerseDetail'>): ReactElement {
  const { ref: verseRef, translation: initialTranslation } = route.params;
  const saveConsentAnswer = useAccountAction(answerAiConsent);
  const settings = useSettings();
  const [translation, setTranslation] = useState(initialTranslation ?? settings.translation);
  const [openSheet, setOpenSheet] = useState<'consent' | 'share' | null>(null);
  const verseText = useVerseText(verseRef, translation);
  const settingIndex = useSettingIndex(verseRef);
  const passage = { verseRef, translation, verseText };
  const closeSheet = (): void => setOpenSheet(null);

  // Android's back button closes the sheet instead of the screen.
  usePreventRemove(openSheet !== null, closeSheet);

  function handleConsentAnswer(answer: 'granted' | 'declined'): void {
    saveConsentAnswer(answer);
    closeSheet();
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={openSheet !== null} collapsable={false} style={styles.fill}>
        <SceneScreen
          settingIndex={settingIndex}
          onBack={() => navigation.goBack()}
          actions={<VerseActions passage={passage} onShare={() => setOpenSheet('share')} />}
          groundContent={<VerseHero passage={passage} onChangeTranslation={setTranslation} />}
        >
          <VersePanels passage={passage} onRequestConsent={() => setOpenSheet('consent')} />
          <VerseEntries verseRef={verseRef} />
        </SceneScreen>
      </View>
      {openSheet === 'consent' && <AiConsentSheet onAnswer={handleConsentAnswer} />}
      {openSheet === 'share' && (
        <ShareSheet passage={passage} settingIndex={settingIndex} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
