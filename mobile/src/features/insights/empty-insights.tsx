import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import { formatCount } from '@faith-journal/domain/text/format-count';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** Breaks the title into two lines of similar length, at a font scale of 1. */
const MAX_CONTENT_WIDTH = 272;

function describeEntryCount({ entryCount, days }: Insights): string {
  return entryCount === 0
    ? 'Your moods and feelings will take shape here.'
    : `You have ${formatCount(entryCount, 'check-in')} in the\u00a0last\u00a0${days}\u00a0days.`;
}

export function EmptyInsights({ insights }: { insights: Insights }): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.container, { maxWidth: MAX_CONTENT_WIDTH * fontScale }]}>
      <EmptyState
        sceneKey="mountainVillage"
        title="Check in a few more days to see patterns."
        message={describeEntryCount(insights)}
      >
        <Button
          isCompact
          variant="soft"
          label="Check in"
          onPress={() => navigation.navigate('CheckIn')}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'center', width: '100%' },
});
