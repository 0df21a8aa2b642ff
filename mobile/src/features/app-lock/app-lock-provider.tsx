import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../state/account-context';
import { DependenciesContext, useDependencies } from '../../state/dependencies-context';
import { createAppLock } from './app-lock';
import { LockScreen } from './lock-screen';
import { muteAnnouncementsWhileLocked } from './mute-announcements';
import { trackSystemPrompts } from './track-system-prompts';
import { WindowOverlay } from './window-overlay';

const ContentHiddenContext = createContext<boolean | null>(null);

/** True while the lock screen or the app switcher cover is shown. */
export function useIsContentHidden(): boolean {
  const isContentHidden = useContext(ContentHiddenContext);
  if (isContentHidden === null) throw new Error('useIsContentHidden requires an AppLockProvider');
  return isContentHidden;
}

/** Hides children without unmounting them, so that they keep their state. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactElement {
  const account = useAccount();
  const dependencies = useDependencies();
  const [promptTracker] = useState(() => trackSystemPrompts(dependencies));
  const [appLock] = useState(() => createAppLock(account, promptTracker));
  const [contentDependencies] = useState(() =>
    muteAnnouncementsWhileLocked(promptTracker.dependencies, appLock),
  );
  const { status, isCovered } = useStore(appLock.store);
  const isContentHidden = isCovered || status !== 'unlocked';

  useEffect(() => appLock.startLock(), [appLock]);

  // The system can take its snapshot before the cover renders.
  useEffect(() => {
    function setProtection(isEnabled: boolean): void {
      dependencies.deviceLock
        .setAppSwitcherProtection(isEnabled)
        .catch((error: unknown) =>
          console.warn(`setAppSwitcherProtection(${isEnabled}) failed`, error),
        );
    }
    setProtection(true);
    return () => setProtection(false);
  }, [dependencies]);

  return (
    <>
      {/* Without collapsable={false}, changing aria-hidden would reparent the native screens. */}
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        <DependenciesContext value={contentDependencies}>
          <ContentHiddenContext value={isContentHidden}>{children}</ContentHiddenContext>
        </DependenciesContext>
      </View>
      {isContentHidden && (
        <WindowOverlay>
          <LockScreen status={status} onUnlock={() => void appLock.requestUnlock()} />
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
