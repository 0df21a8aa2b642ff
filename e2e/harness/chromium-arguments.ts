const DISABLED_FEATURES = [
  // Each browser context would load these pages of the address bar, at about 2 CPU seconds.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A second --disable-features replaces Playwright's, so these repeat the entries that apply here.
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];
