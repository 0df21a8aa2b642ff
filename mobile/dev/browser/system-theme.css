/* The font and colors of iOS system controls. fakeNativeAppearance sets data-theme. */

:root {
  color-scheme: light dark;
  --system-font: -apple-system, BlinkMacSystemFont, 'Helvetica Neue', Arial, sans-serif;
  --system-label: light-dark(#000, #fff);
  --system-surface: light-dark(#f2f2f2, #2c2c2e);
  --system-fill: light-dark(rgb(118 118 128 / 12%), rgb(118 118 128 / 24%));
  --system-separator: light-dark(rgb(60 60 67 / 36%), rgb(120 120 128 / 65%));
  --system-blue: light-dark(#007aff, #0a84ff);
  --system-red: light-dark(#ff3b30, #ff453a);
}

:root[data-theme='light'] {
  color-scheme: light;
}

:root[data-theme='dark'] {
  color-scheme: dark;
}
