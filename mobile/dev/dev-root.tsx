import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { APP_PATH } from './browser/app-path';

/** Imports are dynamic so that a browser evaluates no native module, and a phone no DOM code. */
async function loadRootComponent(): Promise<ComponentType> {
  if (Platform.OS !== 'web') {
    const { createPhoneApp } = await import('./phone/create-phone-app');
    return createPhoneApp();
  }
  if (location.pathname === APP_PATH) {
    const { createBrowserApp } = await import('./browser/create-browser-app');
    return createBrowserApp();
  }
  const { PreviewPage } = await import('./preview/preview-page');
  return PreviewPage;
}

const RootComponent = lazy(async () => ({ default: await loadRootComponent() }));

export function DevRoot(): ReactElement {
  return (
    <Suspense>
      <RootComponent />
    </Suspense>
  );
}
