import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { StackScreenProps } from '../../route-params';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { InfoRow } from '../../ui/info-row';
import { ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollEdge } from '../../ui/scroll-edge';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { useBottomPadding } from '../../ui/use-bottom-padding';
import { DeleteAccountForm } from './delete-account-form';

/** Distance from the caret to the keyboard, which leaves the button below the field visible. */
const KEYBOARD_OFFSET = 96;

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title="Delete account" onBack={() => navigation.goBack()} />
      <ScrollEdge>
        {(scrollProps) => (
          <KeyboardAwareScrollView
            {...scrollProps}
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <AppText variant="reading" maxFontSizeMultiplier={MAX_FONT_SCALES.display}>
              This erases your journal for good. We can’t bring it back.
            </AppText>
            <ListGroup>
              <InfoRow
                icon={Trash}
                label="At once"
                description="Your entries, verses, notes, reminders and settings are erased from this phone and our server, and you are signed out."
              />
              <InfoRow
                icon={Smartphone}
                label="On your other phones"
                description="The journal is erased when the app next connects."
              />
              <InfoRow
                icon={Clock}
                label="Within 30 days"
                description="The last copy is gone from our backups."
              />
            </ListGroup>
            <Button
              variant="soft"
              icon={Upload}
              label="Export your journal first"
              onPress={() => navigation.navigate('Export')}
            />
            <DeleteAccountForm />
          </KeyboardAwareScrollView>
        )}
      </ScrollEdge>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
