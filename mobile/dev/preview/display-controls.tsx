import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { deviceStore, updateDeviceState } from '../browser/device-store';
import { MAX_FONT_SCALE, type PhoneModelName } from '../browser/phone-models';
import { ControlGroup, SelectControl } from './controls';

const MODEL_OPTIONS = [
  { value: 'standard', label: '390 × 844' },
  { value: 'small', label: '320 × 568' },
] as const;

// A subset of the font scales that React Native assigns to the text sizes of iOS.
const FONT_SCALE_OPTIONS = [0.823, 1, 1.353, 1.786, 2.643, MAX_FONT_SCALE].map((value) => ({
  value,
  label: `${Math.round(value * 100)}%`,
}));

interface DisplayControlsProps {
  modelName: PhoneModelName;
  onModelChange: (modelName: PhoneModelName) => void;
}

export function DisplayControls({ modelName, onModelChange }: DisplayControlsProps): ReactElement {
  const { fontScale } = useStore(deviceStore);

  return (
    <ControlGroup title="Display">
      <SelectControl
        label="Phone size"
        options={MODEL_OPTIONS}
        value={modelName}
        onChange={onModelChange}
      />
      <SelectControl
        label="Text size"
        options={FONT_SCALE_OPTIONS}
        value={fontScale}
        onChange={(value) => updateDeviceState({ fontScale: value })}
      />
    </ControlGroup>
  );
}
