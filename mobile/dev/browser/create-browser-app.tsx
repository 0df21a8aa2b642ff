import type { ComponentType, ReactElement } from 'react';
import { createApp } from '../../src/create-app';
import { getApiUrl } from '../api/api-url';
import { createBrowserDependencies } from './create-browser-dependencies';
import { DialogHost } from './fakes/dialog-host';
import { simulateFontScale } from './simulate-font-scale';
import { SimulatedSafeArea } from './simulated-safe-area';
import { suppressDragClicks } from './suppress-drag-clicks';
import './phone-screen.css';
import './system-theme.css';

export function createBrowserApp(): ComponentType {
  simulateFontScale();
  suppressDragClicks();
  const App = createApp(createBrowserDependencies(getApiUrl(location.href)));

  return function BrowserApp(): ReactElement {
    return (
      <SimulatedSafeArea>
        <App />
        <DialogHost />
      </SimulatedSafeArea>
    );
  };
}
