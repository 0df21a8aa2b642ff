import type { ReactElement } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { ScreenHeader } from '../../ui/screen-header';

export function ImportHeader(): ReactElement {
  const navigation = useAppNavigation();
  return <ScreenHeader title="Import" onBack={() => navigation.goBack()} />;
}
