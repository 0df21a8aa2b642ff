import type { NativeAppearance } from '../../../src/ports/native-appearance';

export const fakeNativeAppearance: NativeAppearance = {
  setTheme(theme) {
    document.documentElement.dataset.theme = theme;
  },
};
