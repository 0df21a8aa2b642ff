import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Skeleton } from '../../ui/skeleton';
import { spacing } from '../../ui/tokens';

export function PanelSkeleton({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      <AppText variant="overline" color="accent">
        {label}
      </AppText>
      <Skeleton lineWidths={['100%', '94%', '98%', '90%', '56%']} />
      <Skeleton lineWidths={['97%', '100%', '72%']} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: 14 },
});
