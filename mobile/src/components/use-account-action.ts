import { useCallback } from 'react';
import type { Account } from '../state/account';
import { useAccount } from '../state/account-context';
import { useShowSnackbar } from './snackbar-provider';

const FAILURE_MESSAGE = 'That couldn’t be saved. Free some space on your phone, then try again.';

/** Binds action to the account. When its storage write fails, tells the user and returns false. */
export function useAccountAction<Arguments extends unknown[]>(
  action: (account: Account, ...actionArguments: Arguments) => unknown,
): (...actionArguments: Arguments) => boolean {
  const account = useAccount();
  const showSnackbar = useShowSnackbar();
  return useCallback(
    (...actionArguments) => {
      try {
        action(account, ...actionArguments);
        return true;
      } catch {
        showSnackbar({ message: FAILURE_MESSAGE });
        return false;
      }
    },
    [account, action, showSnackbar],
  );
}
