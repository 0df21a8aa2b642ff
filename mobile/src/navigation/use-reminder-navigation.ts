import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppNavigation } from '../components/use-app-navigation';
import { useIsContentHidden } from '../features/app-lock/app-lock-provider';
import { useDependencies } from '../state/dependencies-context';
import { readDeviceState } from '../state/device-state';

interface ReminderPress {
  localDate: LocalDate;
}

/** Opens the check-in for a pressed reminder, once the app is visible and unlocked. */
export function useReminderNavigation(): void {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const isContentHidden = useIsContentHidden();
  const [lastPress, setLastPress] = useState<ReminderPress | null>(null);
  const handledPress = useRef(lastPress);

  const openCheckIn = useEffectEvent(({ localDate }: ReminderPress) => {
    const routeName = navigation.getState().routes.at(-1)?.name;
    if (routeName === 'CheckIn') return;
    // After westward travel, the reminder's date can be later than today.
    const today = readDeviceState(dependencies).localDateTime.localDate;
    const params = { localDate: localDate > today ? today : localDate };
    // Replacing the other modal screen keeps the screens that follow the check-in out of it.
    if (routeName === 'GuidedPrayer') navigation.replace('CheckIn', params);
    else navigation.navigate('CheckIn', params);
  });

  useEffect(
    () =>
      dependencies.notificationScheduler.subscribeToReminderPress((localDate) =>
        setLastPress({ localDate }),
      ),
    [dependencies],
  );

  useEffect(() => {
    if (isContentHidden || lastPress === null || lastPress === handledPress.current) return;
    handledPress.current = lastPress;
    openCheckIn(lastPress);
  }, [isContentHidden, lastPress]);
}
