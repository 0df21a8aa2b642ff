import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DownloadProgress } from '../../components/download-progress';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useDailyVerse } from '../../state/use-daily-verse';
import { useSyncStatus } from '../../state/use-sync-status';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ScrollEdge } from '../../ui/scroll-edge';
import { Skeleton } from '../../ui/skeleton';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { OrphanedDrafts } from './orphaned-drafts';

const SKELETON_CARD_COUNT = 3;

/** Until the first download ends, the account may have saved verses that this phone lacks. */
export function EmptyStudy(): ReactElement {
  const navigation = useAppNavigation();
  const { ref: dailyVerse } = useDailyVerse();
  const isDownloading = useSyncStatus().downloadProgress !== null;
  return (
    <ScrollEdge>
      {(scrollProps) => (
        <ScrollView {...scrollProps} contentContainerStyle={styles.content}>
          <DownloadProgress />
          <OrphanedDrafts />
          {isDownloading ? (
            Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
              <Card key={index}>
                <Skeleton lineWidths={['36%', '100%', '72%']} />
              </Card>
            ))
          ) : (
            <EmptyState
              sceneKey="forestCabin"
              title="Save verses to build your study."
              message="Tap the bookmark on any verse and it will be waiting here, with room for your notes."
            >
              <Button
                isCompact
                variant="soft"
                label="Open today’s verse"
                isBusy={dailyVerse === null}
                onPress={() =>
                  dailyVerse && navigation.navigate('VerseDetail', { ref: dailyVerse })
                }
              />
            </EmptyState>
          )}
        </ScrollView>
      )}
    </ScrollEdge>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
});
