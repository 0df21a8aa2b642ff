import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole app. On iOS, a modal screen that is presented after this mounts covers it. */
export function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  const overlay = <View style={StyleSheet.absoluteFill}>{children}</View>;
  if (Platform.OS !== 'ios') return overlay;
  // iOS presents modal screens outside the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{overlay}</FullWindowOverlay>
  );
}
