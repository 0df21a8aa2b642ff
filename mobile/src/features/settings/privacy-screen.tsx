import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../route-params';
import { useSettings } from '../../state/use-settings';
import { InfoRow } from '../../ui/info-row';
import { ListGroup } from '../../ui/list-group';
import { SceneCard } from '../../ui/scene-card';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { PRIVACY_SECTIONS } from './privacy-sections';

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  const { aiConsent } = useSettings();
  return (
    <ScrollScreen header={<ScreenHeader title="Privacy" onBack={() => navigation.goBack()} />}>
      <SceneCard
        sceneKey="forestCabin"
        title="Where your words go"
        message={
          aiConsent === 'granted'
            ? 'AI is on, so new check-ins are sent to Anthropic to choose your verses.'
            : 'AI is off, so your journal stays between your phones and our server.'
        }
      />
      {PRIVACY_SECTIONS.map(({ title, rows }) => (
        <ListGroup key={title} title={title}>
          {rows.map((row) => (
            <InfoRow key={row.label} {...row} />
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
