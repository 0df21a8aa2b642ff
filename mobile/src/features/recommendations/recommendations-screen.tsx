import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiConsentSheet } from '../../components/ai-consent-sheet';
import { EntryVerses } from '../../components/entry-verses';
import { SafetyCard } from '../../components/safety-card';
import type { StackScreenProps } from '../../route-params';
import { useAccount } from '../../state/account-context';
import { answerAiConsent } from '../../state/entry-actions';
import { useEntry } from '../../state/use-entries';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/scroll-screen';
import { useTheme } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useNeedsAiConsent } from './use-needs-ai-consent';

function SavedHeading(): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View style={styles.heading}>
      <View style={styles.confirmation}>
        {!isLargeText && <Check size={15} color={colors.accent} />}
        <AppText variant="overline" color="accent" style={styles.fill}>
          Saved to your journal
        </AppText>
      </View>
      <AppText role="heading" variant="display">
        Words for this moment
      </AppText>
    </View>
  );
}

export function RecommendationsScreen({
  navigation,
  route,
}: StackScreenProps<'Recommendations'>): ReactElement {
  const account = useAccount();
  const entry = useEntry(route.params.entryId);
  const needsAiConsent = useNeedsAiConsent(entry);
  const doneButton = (
    <Button label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
  );

  if (!entry) {
    return (
      <ScrollScreen footer={doneButton}>
        <EmptyState sceneKey="desertRoad" title="This entry was deleted" />
      </ScrollScreen>
    );
  }
  return (
    <View style={styles.fill}>
      <View aria-hidden={needsAiConsent} style={styles.fill}>
        <ScrollScreen footer={doneButton}>
          <SavedHeading />
          <SafetyCard text={entry.text} />
          <EntryVerses entry={entry} />
        </ScrollScreen>
      </View>
      {needsAiConsent && (
        <AiConsentSheet
          includesSavedEntry
          onAnswer={(answer) => answerAiConsent(account, answer, entry.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: 2, paddingTop: 4 },
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
