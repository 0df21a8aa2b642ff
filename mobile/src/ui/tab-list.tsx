import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS maps neither `tab` nor `tablist` to a trait. VoiceOver announces tabs inside a `tabbar`.
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The parent of controls with the role `tab`. */
export function TabList(viewProps: ViewProps): ReactElement {
  // View flattening would make the tabs siblings of this view.
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
