import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../state/use-sync-status';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { ProgressBar } from '../ui/progress-bar';
import { spacing } from '../ui/tokens';

/** Renders nothing once this phone has the whole journal. */
export function DownloadProgress(): ReactElement | null {
  const { downloadProgress, failure } = useSyncStatus();
  if (downloadProgress === null) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {failure
          ? 'Any earlier entries will arrive once there is a connection.'
          : 'Bringing your journal to this phone'}
      </AppText>
      <ProgressBar label="Journal download" fraction={downloadProgress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
