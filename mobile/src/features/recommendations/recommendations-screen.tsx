import { hasCrisisLanguage } from '@faith-journal/domain/safety/has-crisis-language';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiConsentSheet } from '../../components/ai-consent-sheet';
import { EntryVerses } from '../../components/entry-verses';
import { SafetyCard } from '../../components/safety-card';
import { useAccountAction } from '../../components/use-account-action';
import type { StackScreenProps } from '../../route-params';
import { answerAiConsent } from '../../state/entry-actions';
import { useEntry } from '../../state/use-entries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { useHasElapsed } from '../../ui/use-has-elapsed';
import { SavedHeading } from './saved-heading';
import { useNeedsAiConsent } from './use-needs-ai-consent';

/** Done and the consent buttons appear where Save was, under the second tap of a double tap. */
const INPUT_DELAY_MS = 400;

export function RecommendationsScreen({
  navigation,
  route,
}: StackScreenProps<'Recommendations'>): ReactElement {
  const saveConsentAnswer = useAccountAction(answerAiConsent);
  const entry = useEntry(route.params.entryId);
  const needsAiConsent = useNeedsAiConsent(entry);
  const isInteractive = useHasElapsed(INPUT_DELAY_MS);
  const text = entry?.text ?? '';
  // Beside the safety card, the helpline is the main action.
  const doneVariant = useMemo(() => (hasCrisisLanguage(text) ? 'soft' : 'primary'), [text]);
  const doneButton = (
    <Button
      variant={doneVariant}
      label="Done"
      onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );

  if (!entry) {
    return (
      <ScrollScreen footer={doneButton}>
        <EmptyState sceneKey="desertRoad" title="This entry was deleted" />
      </ScrollScreen>
    );
  }
  return (
    <View style={[styles.fill, !isInteractive && styles.inert]}>
      <View aria-hidden={needsAiConsent} style={styles.fill}>
        <ScrollScreen footer={doneButton}>
          <SavedHeading entryDate={entry.localDate} />
          <SafetyCard text={entry.text} />
          <EntryVerses entry={entry} />
        </ScrollScreen>
      </View>
      {needsAiConsent && (
        <AiConsentSheet
          includesSavedEntry
          onAnswer={(answer) => saveConsentAnswer(answer, entry.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
});
