import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account, AccountState } from './account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

/** Runs select after every change to the account, and renders when its result differs shallowly. */
export function useAccountSelector<Value>(
  select: (account: Account, state: AccountState) => Value,
): Value {
  const account = useAccount();
  return useStore(
    account.store,
    useShallow((state) => select(account, state)),
  );
}
