import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { curlQuotes } from '@faith-journal/domain/text/curl-quotes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../state/use-announcement';
import { useRecommendations, type EntryRecommendations } from '../state/use-recommendations';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { EntranceView } from '../ui/entrance-view';
import { Notice } from '../ui/notice';
import { spacing } from '../ui/tokens';
import { VerseCard } from './verse-card';
import { VersesInvitation } from './verses-invitation';
import { VersesLoading } from './verses-loading';

type Status = EntryRecommendations['status'];

const FAILURE_TITLE = "Verses will appear once you're online";
const FAILURE_MESSAGES = {
  offline: 'Your entry is safe on this phone.',
  failed: 'Your entry is safe. The verse service couldn’t be reached just now.',
};
const ANNOUNCEMENTS: Record<Status, string> = {
  loading: 'Finding verses',
  offline: FAILURE_TITLE,
  failed: FAILURE_TITLE,
  ready: 'Your verses are ready',
};

/** Announces nothing for verses that were ready on mount. */
function useStatusAnnouncement(status: Status): void {
  const [wasPending, setWasPending] = useState(false);
  if (status !== 'ready' && !wasPending) setWasPending(true);
  useAnnouncement(wasPending ? ANNOUNCEMENTS[status] : null);
}

/** An entry's verses in every state: loading, offline, failed, ready and none. */
export function EntryVerses({ entry }: { entry: Entry }): ReactElement {
  const { status, recommendations, retryRequest } = useRecommendations(entry);
  useStatusAnnouncement(status);

  if (status === 'loading') return <VersesLoading />;
  if (recommendations.length === 0) return <VersesInvitation entry={entry} />;
  return (
    <View style={styles.list}>
      {status !== 'ready' && (
        <>
          <Notice icon={CloudOff} title={FAILURE_TITLE} message={FAILURE_MESSAGES[status]}>
            <Button
              isCompact
              variant="surface"
              icon={RefreshCw}
              label="Retry"
              onPress={retryRequest}
            />
          </Notice>
          <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
            In the meantime
          </AppText>
        </>
      )}
      {recommendations.map(({ ref, reason }, index) => (
        <EntranceView key={formatRefKey(ref)} index={index}>
          <VerseCard verseRef={ref}>
            <AppText variant="caption" color="accent">
              {curlQuotes(reason)}
            </AppText>
          </VerseCard>
        </EntranceView>
      ))}
      {recommendations.some(({ isModelWritten }) => isModelWritten) && (
        <AppText variant="caption" color="textMuted" isCentered>
          {'Reasons written by AI.\nThe verses come from the Bible\u00a0itself.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
});
