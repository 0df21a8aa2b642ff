import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { LandscapeScreen } from './landscape-screen';
import { RisingSun } from './rising-sun';
import { spacing } from './tokens';

const DAWN_MOOD = 5;

/** The app's name above a sunrise, with children on the ground. */
export function BrandScreen({ children }: { children: ReactNode }): ReactElement {
  const appName = (
    <View style={styles.sky}>
      <AppText
        role="heading"
        variant="display"
        color="sceneText"
        isCentered
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {'Faith Mood\nJournal'}
      </AppText>
    </View>
  );
  return (
    <LandscapeScreen mood={DAWN_MOOD} hasStars skyContent={appName} horizonContent={<RisingSun />}>
      {children}
    </LandscapeScreen>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 0.5, justifyContent: 'center', marginBottom: 64, paddingTop: spacing.lg },
  name: { fontSize: 46, lineHeight: 55 },
});
