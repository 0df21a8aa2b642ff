import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stars } from '../../ui/stars';

/** Fixed and clipped, so that the density of the stars does not depend on the free space. */
const STAR_FIELD_HEIGHT = 320;

/** The sky above the prayer's text, with children at its top. Stars are drawn only here. */
export function PrayerHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.starField}>
        <Stars />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0.4, overflow: 'hidden' },
  starField: { position: 'absolute', top: 0, right: 0, left: 0, height: STAR_FIELD_HEIGHT },
});
