import type { ConfirmationRequest } from '../../ports/dialogs';
import type { Account } from '../../state/account';
import { getDevicePreferences } from '../../state/device-preferences';
import { hasUnsyncedAiWithdrawal, hasUnsyncedData } from '../../state/sync-status';

const CONFIRMATION: ConfirmationRequest = {
  title: 'Sign out?',
  message:
    'Your journal will be removed from this phone until you sign back in. It stays safe in your account.',
  confirmLabel: 'Sign out',
  cancelLabel: 'Cancel',
  isDestructive: false,
};

const UNSYNCED_DATA_WARNING: ConfirmationRequest = {
  title: 'Some writing is only on this phone',
  message:
    'You have a draft, or changes that haven’t synced yet. Signing out erases them for good. To keep them, finish your drafts and let the app sync first.',
  confirmLabel: 'Erase and sign out',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
};

const AI_WITHDRAWAL_WARNING: ConfirmationRequest = {
  title: 'AI is off only on this phone',
  message:
    'Turning off AI hasn’t synced yet. If you sign out now, your entries may still be sent to Anthropic. Stay signed in until you’re online and it has synced.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
};

const AI_WITHDRAWAL_NOTICE =
  'Turning off AI hasn’t synced either, so your entries may still be sent to Anthropic if you sign out now.';

/** isAppLockEnabled is erased with the account's store. */
const LOCK_NOTICE = 'Signing out also turns off the journal lock.';

function appendNotice(request: ConfirmationRequest, notice: string): ConfirmationRequest {
  return { ...request, message: `${request.message} ${notice}` };
}

function chooseConfirmation(account: Account): ConfirmationRequest {
  const isWithdrawalQueued = hasUnsyncedAiWithdrawal(account);
  if (!hasUnsyncedData(account)) return isWithdrawalQueued ? AI_WITHDRAWAL_WARNING : CONFIRMATION;
  return isWithdrawalQueued
    ? appendNotice(UNSYNCED_DATA_WARNING, AI_WITHDRAWAL_NOTICE)
    : UNSYNCED_DATA_WARNING;
}

export function buildSignOutConfirmation(account: Account): ConfirmationRequest {
  const request = chooseConfirmation(account);
  const { isAppLockEnabled } = getDevicePreferences(account);
  return isAppLockEnabled ? appendNotice(request, LOCK_NOTICE) : request;
}
