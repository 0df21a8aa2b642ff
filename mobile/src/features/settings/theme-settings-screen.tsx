import type { ReactElement } from 'react';
import { ThemePicker } from '../../components/theme-picker';
import type { StackScreenProps } from '../../route-params';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';

export function ThemeSettingsScreen({
  navigation,
}: StackScreenProps<'ThemeSettings'>): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Theme" onBack={() => navigation.goBack()} />}>
      <ThemePicker />
    </ScrollScreen>
  );
}
