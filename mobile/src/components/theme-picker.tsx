import type { Settings } from '@faith-journal/domain/users/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateSettings } from '../state/settings';
import { useSettings } from '../state/use-settings';
import { OptionCard } from '../ui/option-card';
import { SceneBanner } from '../ui/scene-banner';
import { useTheme, type ColorScheme } from '../ui/theme';
import { ThemeThumbnail } from '../ui/theme-thumbnail';
import { useAccountAction } from './use-account-action';

interface ThemeOption {
  title: string;
  description: string;
  schemes: ColorScheme[];
}

const THEME_NAMES = ['system', 'light', 'dark'] as const;

export const THEME_OPTIONS: Record<Settings['theme'], ThemeOption> = {
  system: { title: 'System', description: 'Follows your phone', schemes: ['light', 'dark'] },
  light: { title: 'Light', description: 'Warm, like morning', schemes: ['light'] },
  dark: { title: 'Dark', description: 'Gentle at night', schemes: ['dark'] },
};

export function ThemePicker(): ReactElement {
  const saveSettings = useAccountAction(updateSettings);
  const selectedTheme = useSettings().theme;
  const { scheme } = useTheme();
  return (
    <>
      <SceneBanner sceneKey={scheme === 'dark' ? 'snowyTown' : 'wheatFarm'} />
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        {THEME_NAMES.map((theme) => (
          <OptionCard
            key={theme}
            title={THEME_OPTIONS[theme].title}
            description={THEME_OPTIONS[theme].description}
            illustration={<ThemeThumbnail schemes={THEME_OPTIONS[theme].schemes} />}
            isSelected={theme === selectedTheme}
            onPress={() => saveSettings({ theme })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
});
