import { HELPLINE_DIRECTORY } from '@faith-journal/domain/safety/helplines';
import Globe from 'lucide-react-native/icons/globe';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelplineButtons } from '../../components/helpline-buttons';
import { useOpenHelplineDirectory } from '../../components/use-open-helpline-directory';
import type { StackScreenProps } from '../../route-params';
import { useHelplineRegion } from '../../state/use-helpline-region';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { RegionChooser } from './region-chooser';

export function HelplinesScreen({ navigation }: StackScreenProps<'Helplines'>): ReactElement {
  const region = useHelplineRegion();
  const openDirectory = useOpenHelplineDirectory();
  const isLargeText = useLargeText();
  return (
    <ScrollScreen header={<ScreenHeader title="Helplines" onBack={() => navigation.goBack()} />}>
      {!isLargeText && (
        <AppText variant="reading">
          {'You don’t have to carry this alone.\nSomeone is ready to listen.'}
        </AppText>
      )}
      <RegionChooser />
      {region?.helplines.map(({ name, call, text }) => (
        <Card key={name} tone="primary" style={styles.card}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <HelplineButtons call={call} text={text} />
        </Card>
      ))}
      <Card style={styles.card}>
        <View>
          <AppText role="heading" variant="title">
            Wherever you are
          </AppText>
          {/* The lower limit keeps the address on one line at 320 points. */}
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALES.label}
          >
            {`Search ${HELPLINE_DIRECTORY.name} by country and by what you are going through, including abuse.`}
          </AppText>
        </View>
        <Button
          isCompact
          variant={region ? 'soft' : 'primary'}
          icon={Globe}
          label="Find a helpline"
          onPress={openDirectory}
        />
      </Card>
      <Notice
        icon={Siren}
        message="If you or someone else might be in danger, call your local emergency number now."
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
