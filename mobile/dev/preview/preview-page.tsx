import { useReducer, useState, type ReactElement } from 'react';
import { useAppFonts } from '../../src/ui/use-app-fonts';
import { getApiUrl } from '../api/api-url';
import { APP_PATH } from '../browser/app-path';
import type { PhoneModelName } from '../browser/phone-models';
import { AccountControls } from './account-controls';
import { DisplayControls } from './display-controls';
import { EventControls } from './event-controls';
import { FailureControls } from './failure-controls';
import { PermissionControls } from './permission-controls';
import { PhoneFrame } from './phone-frame';
import './preview-page.css';

const apiUrl = getApiUrl(location.href);
const appUrl = APP_PATH + location.search;

export function PreviewPage(): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const [modelName, setModelName] = useState<PhoneModelName>('standard');
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 1);
  if (!areFontsLoaded) return null;

  return (
    <main className="preview-page">
      <PhoneFrame key={launchCount} appUrl={appUrl} modelName={modelName} />
      <div className="preview-panel">
        <header>
          <h1>Faith Mood Journal</h1>
          <p>
            Development preview. The server is real and the phone is simulated.{' '}
            <a href={appUrl}>Open the app alone</a>
          </p>
        </header>
        <AccountControls apiUrl={apiUrl} onJournalLoaded={restartApp} />
        <DisplayControls modelName={modelName} onModelChange={setModelName} />
        <FailureControls apiUrl={apiUrl} />
        <PermissionControls />
        <EventControls onRestart={restartApp} />
      </div>
    </main>
  );
}
