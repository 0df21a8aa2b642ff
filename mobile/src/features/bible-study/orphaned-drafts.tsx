import { formatRef, formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import { createExcerpt } from '@faith-journal/domain/text/create-excerpt';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useShowSnackbar } from '../../components/snackbar-provider';
import { useAccountAction } from '../../components/use-account-action';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAccountSelector } from '../../state/account-context';
import {
  discardNoteDraft,
  listOrphanedNoteDrafts,
  restoreNoteDraft,
  type NoteDraft,
} from '../../state/note-drafts';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { spacing } from '../../ui/tokens';

function OrphanedDraftCard({ draft }: { draft: NoteDraft }): ReactElement {
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const discardDraft = useAccountAction(discardNoteDraft);
  const restoreDraft = useAccountAction(restoreNoteDraft);
  const reference = formatRef(draft.baseVerse.ref);

  function handleDiscard(): void {
    if (!discardDraft(draft)) return;
    showSnackbar({
      message: 'Draft discarded',
      action: { label: 'Undo', onPress: () => restoreDraft(draft) },
    });
  }

  return (
    <Card tone="accent" style={styles.card}>
      <AppText role="heading" variant="overline" color="accent">
        {`${reference} · draft`}
      </AppText>
      <AppText variant="reading" numberOfLines={2}>
        {createExcerpt(draft.text)}
      </AppText>
      <AppText variant="caption" color="accent">
        This verse is no longer saved. Finishing your note saves it again.
      </AppText>
      <View style={styles.actions}>
        <Button
          isCompact
          label="Finish note"
          accessibilityLabel={`Finish note on ${reference}`}
          onPress={() => navigation.navigate('VerseNote', { savedVerse: draft.baseVerse })}
        />
        <Button
          isCompact
          variant="plain"
          label="Discard"
          accessibilityLabel={`Discard draft on ${reference}`}
          onPress={handleDiscard}
        />
      </View>
    </Card>
  );
}

/** The note drafts that no verse card shows, because their verse was unsaved on some device. */
export function OrphanedDrafts({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const drafts = useAccountSelector(listOrphanedNoteDrafts);
  if (drafts.length === 0) return null;
  return (
    <View style={[styles.cards, style]}>
      {drafts.map((draft) => (
        <OrphanedDraftCard key={formatRefKey(draft.baseVerse.ref)} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
