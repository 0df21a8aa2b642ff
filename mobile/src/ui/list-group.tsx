import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { createStylesHook } from './theme';
import { spacing } from './tokens';

/** A card of rows with a divider between each pair. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
