import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../ui/tokens';
import { DownloadProgress } from './download-progress';
import { StatusMessage } from './status-message';

/** Replaces a feature that needs the whole journal, until the download completes. */
export function DownloadPendingMessage({ message }: { message: string }): ReactElement {
  return (
    <StatusMessage icon={CloudDownload} title="Your journal is still arriving" message={message}>
      <View style={styles.progress}>
        <DownloadProgress />
      </View>
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', marginTop: spacing.sm },
});
