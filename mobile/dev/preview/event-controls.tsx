import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceStore, updateDeviceState } from '../browser/device-store';
import { fakeDeviceLocale } from '../browser/fakes/device-locale';
import { ControlGroup } from './controls';

function pressReminder(): void {
  const { timeZone } = fakeDeviceLocale.getLocaleSettings();
  const { localDate } = getLocalDateTime(new Date(), timeZone);
  updateDeviceState({ lifecycleState: 'active' });
  updateDeviceState({ pressedReminderDate: localDate });
}

export function EventControls({ onRestart }: { onRestart: () => void }): ReactElement {
  const { lifecycleState, reminders, openedUrl } = useStore(deviceStore);
  const isActive = lifecycleState === 'active';
  const [nextReminderTime] = reminders
    .map(({ localDate, localTime }) => `${localDate} at ${localTime}`)
    .sort();

  return (
    <ControlGroup title="Events">
      <div className="button-row">
        <button
          onClick={() => updateDeviceState({ lifecycleState: isActive ? 'background' : 'active' })}
        >
          {isActive ? 'Send to background' : 'Return to the app'}
        </button>
        <button onClick={pressReminder}>Press a reminder</button>
        <button onClick={onRestart}>Restart the app</button>
      </div>
      <output>
        {nextReminderTime ? `Next reminder: ${nextReminderTime}` : 'No reminder is scheduled.'}
      </output>
      <output>{openedUrl && `Last link opened: ${openedUrl}`}</output>
    </ControlGroup>
  );
}
