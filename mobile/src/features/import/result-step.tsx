import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAnnouncement } from '../../state/use-announcement';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollEdge } from '../../ui/scroll-edge';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { useBottomPadding } from '../../ui/use-bottom-padding';
import { ImportHeader } from './import-header';
import type { ImportReport } from './import-report';

interface ResultStepProps {
  report: ImportReport;
  onChooseFile: () => void;
}

export function ResultStep({ report, onChooseFile }: ResultStepProps): ReactElement {
  const { title, message, hasAddedRecords, skippedRows } = report;
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  useAnnouncement(`${title}. ${message}`);

  const summary = (
    <EmptyState sceneKey="fishingHarbor" title={title} message={message}>
      {hasAddedRecords ? (
        <Button
          isCompact
          label="Open my journal"
          onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
        />
      ) : (
        <Button isCompact label="Choose another file" onPress={onChooseFile} />
      )}
    </EmptyState>
  );
  if (skippedRows.length === 0) {
    return <ScrollScreen header={<ImportHeader />}>{summary}</ScrollScreen>;
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {summary}
      <AppText role="heading" variant="overline" color="textMuted">
        Skipped rows
      </AppText>
      <AppText variant="caption" color="textMuted">
        You can correct the file and import it again. Nothing is added twice.
      </AppText>
    </View>
  );
  return (
    <Screen>
      <ImportHeader />
      <ScrollEdge>
        {(scrollProps) => (
          <FlashList
            {...scrollProps}
            data={skippedRows}
            renderItem={({ item: { location, cause } }) => (
              <Card accessible style={styles.row}>
                <AppText variant="smallLabel">{location}</AppText>
                <AppText variant="caption" color="textMuted">
                  {cause}
                </AppText>
              </Card>
            )}
            ListHeaderComponent={listHeader}
            contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
          />
        )}
      </ScrollEdge>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.xs, marginBottom: spacing.md },
  row: { gap: 2, marginBottom: spacing.sm, paddingVertical: spacing.md },
});
