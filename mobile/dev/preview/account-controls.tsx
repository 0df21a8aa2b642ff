import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import { useActionState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createSignedInClient, uploadJournal } from '../api/api-session';
import { DEFAULT_USER_ID } from '../api/fake-credential';
import { deviceStore, updateDeviceState } from '../browser/device-store';
import { fakeDeviceLocale } from '../browser/fakes/device-locale';
import { buildSampleJournal } from '../sample-journal/build-sample-journal';
import { ControlGroup, SelectControl } from './controls';

const ACCOUNT_OPTIONS = [
  { value: DEFAULT_USER_ID, label: 'Naomi' },
  { value: 'dev-samuel', label: 'Samuel' },
  { value: 'dev-priya', label: 'Priya' },
];

interface AccountControlsProps {
  apiUrl: string;
  onJournalLoaded: () => void;
}

export function AccountControls({ apiUrl, onJournalLoaded }: AccountControlsProps): ReactElement {
  const { userId } = useStore(deviceStore);

  async function loadSampleJournal(): Promise<string> {
    const { timeZone } = fakeDeviceLocale.getLocaleSettings();
    try {
      const api = await createSignedInClient(apiUrl, userId, timeZone);
      const journal = buildSampleJournal(getLocalDateTime(new Date(), timeZone), timeZone);
      await uploadJournal(api, journal);
      onJournalLoaded();
      return `Loaded ${journal.entries.length} entries and ${journal.savedVerses.length} verses.`;
    } catch (error) {
      return `Couldn't load the journal. ${String(error)}`;
    }
  }
  const [statusMessage, startLoading, isLoading] = useActionState(loadSampleJournal, '');

  return (
    <ControlGroup title="Account">
      <SelectControl
        label="Apple account"
        options={ACCOUNT_OPTIONS}
        value={userId}
        onChange={(value) => updateDeviceState({ userId: value })}
      />
      <form className="button-row" action={startLoading}>
        <button disabled={isLoading}>{isLoading ? 'Loading…' : 'Load sample journal'}</button>
      </form>
      <output>{statusMessage}</output>
    </ControlGroup>
  );
}
