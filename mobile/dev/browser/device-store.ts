import { createStore } from 'zustand';
import { DEVICE_STATE_KEY, parseDeviceState, type DeviceState } from './device-state';

function readDeviceState(): DeviceState {
  return parseDeviceState(localStorage.getItem(DEVICE_STATE_KEY));
}

/** Mirrors localStorage, which the preview page and the app's frame share. */
export const deviceStore = createStore<DeviceState>((setState) => {
  window.addEventListener('storage', ({ key }) => {
    if (key === DEVICE_STATE_KEY) setState(readDeviceState());
  });
  return readDeviceState();
});

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const state = { ...readDeviceState(), ...changes };
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  deviceStore.setState(state);
}
