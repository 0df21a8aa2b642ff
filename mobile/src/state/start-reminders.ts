import { shallow } from 'zustand/shallow';
import type { NotificationScheduler } from '../ports/notification-scheduler';
import type { Unsubscribe } from '../ports/subscription';
import { getEntryDate } from '../storage/entry-key';
import { sliceKeyRange } from '../storage/sorted-keys';
import type { Account } from './account';
import { getDevicePreferences, reportPushDevice } from './device-preferences';
import { reconcileReminders, type ReminderSchedule } from './reconcile-reminders';
import { getSettings } from './settings';

const MAX_LOCAL_DATE = '9999-12-31';

/** Everything that changes the plan, as primitives for a shallow comparison. */
interface ReminderInputs extends ReminderSchedule {
  reminderEnabled: boolean;
  today: string;
  entryDatesFromToday: string;
}

function readReminderInputs(account: Account): ReminderInputs {
  const { localDateTime, localeSettings } = account.store.getState();
  const { reminderEnabled, reminderTime } = getSettings(account);
  const isPermitted = getDevicePreferences(account).pushDevice?.enabled === true;
  const { entryKeys } = account.storage.entries.getIndex();
  const today = localDateTime.localDate;
  return {
    reminderEnabled,
    reminderTime: reminderEnabled && isPermitted ? reminderTime : null,
    timeZone: localeSettings.timeZone,
    today,
    entryDatesFromToday: sliceKeyRange(entryKeys, today, MAX_LOCAL_DATE).map(getEntryDate).join(),
  };
}

/** Reconciles now, on each return to the app and when an input changes, one run at a time. */
export function startReminders(account: Account, scheduler: NotificationScheduler): Unsubscribe {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let observedInputs = readReminderInputs(account);
  /** Null until a run succeeds, and again after one fails. */
  let reconciledInputs: ReminderInputs | null = null;

  async function runReconciliation(): Promise<void> {
    isRunQueued = false;
    const permission = await scheduler.getPermission();
    if (account.stopSignal.aborted) return;
    reportPushDevice(account, permission === 'granted');

    const inputs = readReminderInputs(account);
    if (shallow(inputs, reconciledInputs)) return;
    reconciledInputs = null;
    if (await reconcileReminders(account, scheduler, inputs)) reconciledInputs = inputs;
  }

  function queueReconciliation(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun
      .then(runReconciliation)
      .catch((error: unknown) => console.warn('reminder reconciliation failed', error));
  }

  const unsubscribeFromAccount = account.store.subscribe(() => {
    const inputs = readReminderInputs(account);
    if (!shallow(inputs, observedInputs)) queueReconciliation();
    observedInputs = inputs;
  });
  const unsubscribeFromLifecycle = account.ports.appLifecycle.subscribeToState((state) => {
    if (state === 'active') queueReconciliation();
  });
  queueReconciliation();

  return () => {
    unsubscribeFromAccount();
    unsubscribeFromLifecycle();
  };
}
