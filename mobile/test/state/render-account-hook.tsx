import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { Account } from '../../src/state/account';
import { AccountContext } from '../../src/state/account-context';

/** Requires fake timers. */
export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders useValue as a focused screen would, and lets its first requests settle. */
export async function renderAccountHook<Value>(account: Account, useValue: () => Value) {
  const navigation = { isFocused: () => true, addListener: () => jest.fn() };
  const { result } = renderHook(useValue, {
    wrapper: ({ children }) => (
      <NavigationContext value={navigation}>
        <AccountContext value={account}>{children}</AccountContext>
      </NavigationContext>
    ),
  });
  await settleRequests();
  return result;
}

/** A request's result renders after one pass; the poll that it starts needs the second. */
export async function settleRequests() {
  await advanceTimers(0);
  await advanceTimers(0);
}
