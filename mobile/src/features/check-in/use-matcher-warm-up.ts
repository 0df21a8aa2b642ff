import { useEffect } from 'react';
import { useAccount } from '../../state/account-context';
import { warmUpMatcher } from '../../state/entry-actions';
import type { DraftEditor } from '../../state/use-drafts';
import { waitForPaint } from '../../ui/wait-for-paint';

/**
 * Warms up the matcher once, after the editor's first frame. The modal's transition is then running
 * on the UI thread and the keyboard is closed, so blocking JavaScript delays no frame or keystroke.
 */
export function useMatcherWarmUp({ getLatestDraft }: DraftEditor): void {
  const account = useAccount();
  useEffect(() => {
    let isMounted = true;
    void waitForPaint().then(() => {
      if (isMounted) warmUpMatcher(account, getLatestDraft());
    });
    return () => {
      isMounted = false;
    };
  }, [account, getLatestDraft]);
}
