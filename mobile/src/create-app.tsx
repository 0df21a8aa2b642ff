import { SafeAreaProviderCompat } from '@react-navigation/elements';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { ThemeProvider } from './components/theme-provider';
import { SessionRouter } from './navigation/session-router';
import type { AppDependencies } from './ports/app-dependencies';
import { DependenciesContext } from './state/dependencies-context';
import { createSession, type Session } from './state/session';
import { SessionContext } from './state/session-context';
import { ReduceMotionContext } from './ui/reduce-motion';
import { useAppFonts } from './ui/use-app-fonts';

/** Stays true when a later sign-in or sign-out makes the status `loading` again. */
function useHasRestoredSession({ store }: Session): boolean {
  const isLoading = useStore(store, ({ sessionState }) => sessionState.status === 'loading');
  const [hasRestored, setHasRestored] = useState(false);
  if (!isLoading && !hasRestored) setHasRestored(true);
  return hasRestored;
}

export function createApp(dependencies: AppDependencies): ComponentType {
  const session = createSession(dependencies);

  return function App(): ReactElement | null {
    const areFontsLoaded = useAppFonts();
    const hasRestoredSession = useHasRestoredSession(session);
    // True until the setting is known, so that nothing moves for a user who turned motion off.
    const [isReduceMotionEnabled, setIsReduceMotionEnabled] = useState(true);
    useEffect(
      () => dependencies.accessibility.subscribeToReduceMotion(setIsReduceMotionEnabled),
      [],
    );
    useEffect(() => session.startSession(), []);

    // The splash screen stays until the first view renders.
    if (!areFontsLoaded || !hasRestoredSession) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProviderCompat>
          <KeyboardProvider>
            <DependenciesContext value={dependencies}>
              <SessionContext value={session}>
                <ReduceMotionContext value={isReduceMotionEnabled}>
                  <ThemeProvider theme="system">
                    <SessionRouter />
                  </ThemeProvider>
                </ReduceMotionContext>
              </SessionContext>
            </DependenciesContext>
          </KeyboardProvider>
        </SafeAreaProviderCompat>
      </GestureHandlerRootView>
    );
  };
}
