import type { Settings } from '@faith-journal/domain/users/user';

export interface NativeAppearance {
  /** Applies the theme to what the system draws: dialogs, pickers, the keyboard, the share sheet. */
  setTheme(theme: Settings['theme']): void;
}
