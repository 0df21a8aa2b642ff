import { getLocalDateTime, type LocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { AppDependencies } from '../ports/app-dependencies';
import type { LocaleSettings } from '../ports/device-locale';
import type { Unsubscribe } from '../ports/subscription';

const MINUTE_MS = 60_000;

type DevicePorts = Pick<AppDependencies, 'appLifecycle' | 'clock' | 'deviceLocale'>;

export interface DeviceState {
  isForeground: boolean;
  localeSettings: LocaleSettings;
  localDateTime: LocalDateTime;
}

export function readDeviceState({ appLifecycle, clock, deviceLocale }: DevicePorts): DeviceState {
  const localeSettings = deviceLocale.getLocaleSettings();
  return {
    isForeground: appLifecycle.getState() !== 'background',
    localeSettings,
    localDateTime: getLocalDateTime(clock.getCurrentTime(), localeSettings.timeZone),
  };
}

/** Emits on each lifecycle change and at the start of each minute, which includes midnight. */
export function subscribeToDeviceState(
  ports: DevicePorts,
  listener: (deviceState: DeviceState) => void,
): Unsubscribe {
  let timer = scheduleEmission();

  function scheduleEmission(): ReturnType<typeof setTimeout> {
    return setTimeout(emitState, MINUTE_MS - (ports.clock.getCurrentTime().getTime() % MINUTE_MS));
  }

  function emitState(): void {
    clearTimeout(timer);
    timer = scheduleEmission();
    listener(readDeviceState(ports));
  }

  const unsubscribeFromLifecycle = ports.appLifecycle.subscribeToState(emitState);
  return () => {
    clearTimeout(timer);
    unsubscribeFromLifecycle();
  };
}
