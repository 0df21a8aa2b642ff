import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../state/use-announcement';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { SceneCard } from '../../ui/scene-card';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { ImportHeader } from './import-header';

const TITLE = 'Adding to your journal';

export function ProgressStep({ fraction }: { fraction: number }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <ScrollScreen header={<ImportHeader />}>
      <SceneCard sceneKey="fishingHarbor" title={TITLE} message="Keep the app open for a moment." />
      <Card style={styles.card}>
        <AppText aria-hidden variant="display">{`${Math.round(fraction * 100)}%`}</AppText>
        <ProgressBar label="Import progress" fraction={fraction} />
        <AppText variant="caption" color="textMuted">
          If the app closes, import the same file again. Only the rest is added.
        </AppText>
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl },
});
