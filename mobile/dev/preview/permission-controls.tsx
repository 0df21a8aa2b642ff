import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceStore, updateDeviceState } from '../browser/device-store';
import { ControlGroup, SelectControl, SwitchControl } from './controls';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

export function PermissionControls(): ReactElement {
  const { notificationPermission, microphonePermission, hasScreenLock } = useStore(deviceStore);

  return (
    <ControlGroup title="Permissions">
      <SelectControl
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={notificationPermission}
        onChange={(value) => updateDeviceState({ notificationPermission: value })}
      />
      <SelectControl
        label="Microphone"
        options={PERMISSION_OPTIONS}
        value={microphonePermission}
        onChange={(value) => updateDeviceState({ microphonePermission: value })}
      />
      <SwitchControl
        label="Face ID is set up"
        isChecked={hasScreenLock}
        onChange={(isChecked) => updateDeviceState({ hasScreenLock: isChecked })}
      />
    </ControlGroup>
  );
}
