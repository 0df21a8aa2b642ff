import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../state/use-announcement';
import { EntranceView } from '../ui/entrance-view';
import { Snackbar, type SnackbarProps } from '../ui/snackbar';
import { SCREEN_PADDING } from '../ui/tokens';

const VISIBLE_DURATION_MS = 8000;
// Clears the tab bar, or a screen's footer button.
const BOTTOM_OFFSET = 80;

type ShowSnackbar = (snackbar: SnackbarProps) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a function that shows and announces a snackbar. On iOS, a modal screen covers it. */
export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useShowSnackbar requires a SnackbarProvider');
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarProps | null>(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(snackbar?.message ?? null);

  useEffect(() => {
    if (!snackbar) return;
    const timeout = setTimeout(() => setSnackbar(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  function runAction(): void {
    setSnackbar(null);
    snackbar?.action?.onPress();
  }

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <EntranceView
          key={snackbar.message}
          style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <Snackbar
            message={snackbar.message}
            action={snackbar.action && { label: snackbar.action.label, onPress: runAction }}
          />
        </EntranceView>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SCREEN_PADDING, left: SCREEN_PADDING },
});
