import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../state/dependencies-context';
import type { SignInStatus } from '../../state/session';
import { useSession, useSignInStatus } from '../../state/session-context';
import { useAnnouncement } from '../../state/use-announcement';
import { AppText } from '../../ui/app-text';
import { BrandScreen } from '../../ui/brand-screen';
import { Button } from '../../ui/button';
import { radius, sceneColors, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

// More growth would push the button off a small screen.
const MAX_FONT_SCALE = 1.3;

const FAILURE_MESSAGES: Partial<Record<SignInStatus, string>> = {
  offline: "Can't reach sign-in, try again",
  failed: 'Sign-in didn’t finish, try again',
};
const REASON_MESSAGES = {
  sessionExpired: 'Please sign in again.\nEverything you wrote is still here.',
  accountDeleted: 'Your account was deleted.\nYou’re welcome back any time.',
};

interface SignInScreenProps {
  /** Why the last session ended, unless the user signed out. */
  reason: keyof typeof REASON_MESSAGES | null;
}

export function SignInScreen({ reason }: SignInScreenProps): ReactElement {
  const { SignInButton } = useDependencies().authProvider;
  const { signIn } = useSession();
  const signInStatus = useSignInStatus();
  const message = FAILURE_MESSAGES[signInStatus] ?? (reason && REASON_MESSAGES[reason]);
  const isLargeText = useLargeText();
  useAnnouncement(message);
  const startSignIn = (): void => void signIn();

  return (
    <BrandScreen>
      <View style={styles.message}>
        {message === null ? (
          <AppText variant="title" color="sceneText" isCentered maxFontSizeMultiplier={1.2}>
            {'Bring how you feel.\nLet Scripture meet\u00a0you\u00a0there.'}
          </AppText>
        ) : (
          <View style={styles.alert}>
            <AppText
              role="alert"
              variant="label"
              color="sceneAccent"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {message}
            </AppText>
          </View>
        )}
      </View>
      {signInStatus === 'inProgress' ? (
        <Button variant="scenePrimary" isBusy label="Signing in" onPress={startSignIn} />
      ) : (
        <SignInButton onPress={startSignIn} />
      )}
      <View style={styles.privacyNote}>
        {!isLargeText && <Lock size={14} color={sceneColors.textMuted} />}
        <AppText
          variant="caption"
          color="sceneTextMuted"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.privacyText}
        >
          {'Your journal is private to\u00a0your\u00a0account'}
        </AppText>
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  message: { justifyContent: 'center', minHeight: 72, marginTop: spacing.xxl },
  alert: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: sceneColors.controlLight,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
