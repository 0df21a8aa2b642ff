import type { ReactElement } from 'react';
import { useAnnouncement } from '../../state/use-announcement';
import { Card } from '../../ui/card';
import { SceneCard } from '../../ui/scene-card';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Skeleton } from '../../ui/skeleton';
import { ImportHeader } from './import-header';

const TITLE = 'Reading your file';

/** The skeleton animates on the UI thread, so it keeps moving during the synchronous parse. */
export function ReadingStep({ fileName }: { fileName: string }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <ScrollScreen header={<ImportHeader />}>
      <SceneCard sceneKey="fishingHarbor" title={TITLE} message={fileName} />
      <Card>
        <Skeleton lineWidths={['45%', '90%', '55%', '80%']} />
      </Card>
    </ScrollScreen>
  );
}
