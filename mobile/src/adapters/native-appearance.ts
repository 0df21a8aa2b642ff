import { Appearance } from 'react-native';
import type { NativeAppearance } from '../ports/native-appearance';

export const nativeAppearance: NativeAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
