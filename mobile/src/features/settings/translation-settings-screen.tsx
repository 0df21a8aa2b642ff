import type { ReactElement } from 'react';
import { TranslationPicker } from '../../components/translation-picker';
import type { StackScreenProps } from '../../route-params';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';

export function TranslationSettingsScreen({
  navigation,
}: StackScreenProps<'TranslationSettings'>): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Translation" onBack={() => navigation.goBack()} />}>
      <TranslationPicker />
    </ScrollScreen>
  );
}
