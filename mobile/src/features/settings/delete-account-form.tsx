import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAccount } from '../../state/account-context';
import { useSession } from '../../state/session-context';
import { useAnnouncement } from '../../state/use-announcement';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/tokens';

const CONFIRMATION_WORD = 'DELETE';

const FAILURE_NOTICES = {
  offline: {
    icon: CloudOff,
    message: 'Deleting your account needs a connection. Try again once you’re online.',
  },
  failed: {
    icon: CircleAlert,
    message: 'We couldn’t finish deleting your account. Please try again in a moment.',
  },
};

export function DeleteAccountForm(): ReactElement {
  const account = useAccount();
  const session = useSession();
  const [confirmationText, setConfirmationText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'offline' | 'failed'>('idle');
  const isDeleting = status === 'deleting';
  const notice = status === 'offline' || status === 'failed' ? FAILURE_NOTICES[status] : null;
  useAnnouncement(notice?.message ?? null);

  async function deleteAccount(): Promise<void> {
    Keyboard.dismiss();
    setStatus('deleting');
    const failure = await session.deleteAccount(account);
    if (failure) setStatus(failure === 'offline' ? 'offline' : 'failed');
  }

  return (
    <View style={styles.form}>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        onChangeText={setConfirmationText}
        readOnly={isDeleting}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {notice && <Notice {...notice} />}
      <Button
        variant="danger"
        label={isDeleting ? 'Deleting' : 'Delete my account'}
        isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={isDeleting}
        onPress={() => void deleteAccount()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, marginTop: spacing.sm },
});
