import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getModelFailing, setModelFailing } from '../api/dev-endpoints';
import { deviceStore, updateDeviceState } from '../browser/device-store';
import { ControlGroup, SwitchControl } from './controls';

export function FailureControls({ apiUrl }: { apiUrl: string }): ReactElement {
  const { isOffline, isUnlockFailing } = useStore(deviceStore);
  // Null when the dev server did not answer.
  const [isModelFailing, setIsModelFailing] = useState<boolean | null>(false);

  useEffect(() => {
    getModelFailing(apiUrl).then(setIsModelFailing, () => setIsModelFailing(null));
  }, [apiUrl]);

  function changeModelFailing(isFailing: boolean): void {
    setIsModelFailing(isFailing);
    setModelFailing(apiUrl, isFailing).catch(() => setIsModelFailing(null));
  }

  return (
    <ControlGroup title="Failures">
      <SwitchControl
        label="Offline"
        isChecked={isOffline}
        onChange={(isChecked) => updateDeviceState({ isOffline: isChecked })}
      />
      <SwitchControl
        label="Model fails"
        isChecked={isModelFailing === true}
        onChange={changeModelFailing}
      />
      <SwitchControl
        label="Unlock fails"
        isChecked={isUnlockFailing}
        onChange={(isChecked) => updateDeviceState({ isUnlockFailing: isChecked })}
      />
      <output>{isModelFailing === null && `Can't reach the dev server at ${apiUrl}.`}</output>
    </ControlGroup>
  );
}
