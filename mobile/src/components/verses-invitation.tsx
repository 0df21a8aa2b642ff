import { hasTextOrTags, type Entry } from '@faith-journal/domain/entries/entry';
import type { ReactElement } from 'react';
import { findEntryVerses } from '../state/entry-actions';
import { useEntryStatus } from '../state/use-entries';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { useAppNavigation } from './use-app-navigation';
import { useAccountAction } from './use-account-action';

/** The next step for an entry that has no verses. */
export function VersesInvitation({ entry }: { entry: Entry }): ReactElement {
  const findVerses = useAccountAction(findEntryVerses);
  const navigation = useAppNavigation();
  const { hasDraft } = useEntryStatus(entry);
  const editButton = (
    <Button
      isCompact
      variant="soft"
      label={hasDraft ? 'Continue writing' : 'Add a few words'}
      onPress={() => navigation.navigate('CheckIn', { entryId: entry.id })}
    />
  );

  if (hasTextOrTags(entry)) {
    return (
      <EmptyState sceneKey="islandChapel" title="This entry has no verses yet">
        {/* While a draft exists, only the editor may change the entry. */}
        {hasDraft ? (
          editButton
        ) : (
          <Button isCompact label="Find verses" onPress={() => findVerses(entry.id)} />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      sceneKey="islandChapel"
      title="Checking in is enough"
      message="If you’d like verses too, name a feeling or write a line about your day."
    >
      {editButton}
    </EmptyState>
  );
}
