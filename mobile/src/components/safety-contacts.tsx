import { HELPLINE_DIRECTORY } from '@faith-journal/domain/safety/helplines';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHelplineRegion } from '../state/use-helpline-region';
import { AppText, MAX_FONT_SCALES } from '../ui/app-text';
import { Button } from '../ui/button';
import { spacing } from '../ui/tokens';
import { useLargeText } from '../ui/use-large-text';
import { HelplineButtons } from './helpline-buttons';
import { useAppNavigation } from './use-app-navigation';
import { useOpenHelplineDirectory } from './use-open-helpline-directory';

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALES.label}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

/** The region's first number for calls and its first for texts, or else the directory. */
export function SafetyContacts(): ReactElement {
  const region = useHelplineRegion();
  const openDirectory = useOpenHelplineDirectory();
  const separator = useLargeText() ? '\n' : ' · ';

  if (!region) {
    return (
      <View style={styles.contacts}>
        <Button isCompact icon={Globe} label="Find a helpline" onPress={openDirectory} />
        <Caption text={HELPLINE_DIRECTORY.name} />
      </View>
    );
  }

  const callHelpline = region.helplines.find((helpline) => helpline.call);
  const textHelpline = region.helplines.find((helpline) => helpline.text);
  const serviceNames = region.helplines
    .filter((helpline) => helpline === callHelpline || helpline === textHelpline)
    .map((helpline) => helpline.name);
  return (
    <View style={styles.contacts}>
      <HelplineButtons call={callHelpline?.call ?? null} text={textHelpline?.text ?? null} />
      <Caption text={region.name + separator + serviceNames.join(', ')} />
    </View>
  );
}

export function OtherHelplineLinks(): ReactElement {
  const navigation = useAppNavigation();
  const region = useHelplineRegion();
  const openDirectory = useOpenHelplineDirectory();
  return (
    <View style={styles.links}>
      <Button
        isCompact
        variant="plain"
        label={region ? 'Change country' : 'Choose your country'}
        onPress={() => navigation.navigate('Helplines')}
        style={styles.link}
      />
      {region && (
        <Button
          isCompact
          variant="plain"
          label="Find another helpline"
          onPress={openDirectory}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  contacts: { marginTop: spacing.lg },
  caption: { marginTop: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  link: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
