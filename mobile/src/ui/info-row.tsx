import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './list-row';
import { spacing } from './tokens';

export type InfoRowProps = Required<Pick<ListRowProps, 'icon' | 'label' | 'description'>>;

/** A ListGroup row without a control. A screen reader reads it as one element. */
export function InfoRow(props: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <ListRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
