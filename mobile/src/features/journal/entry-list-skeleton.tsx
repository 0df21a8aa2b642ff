import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/skeleton';
import { createStylesHook } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

const CARD_COUNT = 3;

export function EntryListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.header}>
            <View style={styles.face} />
            <View style={styles.title}>
              <Skeleton lineWidths={['40%']} />
            </View>
          </View>
          <Skeleton lineWidths={['100%', '70%']} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  face: { width: 40, height: 40, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  title: { flex: 1 },
}));
