import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../state/use-announcement';
import { AppText } from '../../ui/app-text';
import { BrandScreen } from '../../ui/brand-screen';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import type { AppLockState } from './app-lock';

interface LockScreenProps {
  status: AppLockState['status'];
  onUnlock: () => void;
}

function UnlockControls({ status, onUnlock }: LockScreenProps): ReactElement {
  const isLargeText = useLargeText();
  const title = status === 'failed' ? 'Your journal is still locked' : 'Your journal is locked';
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  // The back button would otherwise navigate the hidden screens.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View style={styles.message}>
        <AppText variant="title" color="sceneText" isCentered>
          {title}
        </AppText>
        {!isLargeText && (
          <AppText variant="caption" color="sceneTextMuted" isCentered>
            Everything is just as you left it.
          </AppText>
        )}
      </View>
      <Button variant="scenePrimary" icon={LockOpen} label="Unlock" onPress={onUnlock} />
    </>
  );
}

/** With status `unlocked`, this is only the cover for the app switcher. */
export function LockScreen({ status, onUnlock }: LockScreenProps): ReactElement {
  return (
    <BrandScreen>
      <View style={styles.ground}>
        {status !== 'unlocked' && <UnlockControls status={status} onUnlock={onUnlock} />}
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  // minHeight keeps the horizon still when the cover becomes the lock.
  ground: { justifyContent: 'flex-end', gap: spacing.xl, minHeight: 168, paddingTop: spacing.lg },
  message: { gap: spacing.xs },
});
