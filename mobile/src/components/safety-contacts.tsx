import { HELPLINE_DIRECTORY, type HelplineRegion } from '@faith-journal/domain/safety/helplines';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHelplineRegion } from '../state/use-helpline-region';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { spacing } from '../ui/tokens';
import { HelplineButtons } from './helpline-buttons';
import { useAppNavigation } from './use-app-navigation';
import { useOpenHelplineDirectory } from './use-open-helpline-directory';

/** The region's first number for calls and its first for texts, with the services' names. */
function PreferredHelplines({ region }: { region: HelplineRegion }): ReactElement {
  const callHelpline = region.helplines.find((helpline) => helpline.call);
  const textHelpline = region.helplines.find((helpline) => helpline.text);
  const serviceNames = region.helplines
    .filter((helpline) => helpline === callHelpline || helpline === textHelpline)
    .map((helpline) => helpline.name);
  return (
    <>
      <HelplineButtons call={callHelpline?.call ?? null} text={textHelpline?.text ?? null} />
      <AppText variant="caption" color="textMuted" isCentered style={styles.caption}>
        {`${serviceNames.join(' and ')} · ${region.name}`}
      </AppText>
    </>
  );
}

export function SafetyContacts(): ReactElement {
  const navigation = useAppNavigation();
  const region = useHelplineRegion();
  const openDirectory = useOpenHelplineDirectory();

  return (
    <View>
      {region ? (
        <PreferredHelplines region={region} />
      ) : (
        <>
          <Button isCompact icon={Globe} label="Find a helpline" onPress={openDirectory} />
          <AppText variant="caption" color="textMuted" isCentered style={styles.caption}>
            {HELPLINE_DIRECTORY.name}
          </AppText>
        </>
      )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  link: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
