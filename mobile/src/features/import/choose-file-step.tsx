import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { InfoRow } from '../../ui/info-row';
import { ListGroup } from '../../ui/list-group';
import { Notice } from '../../ui/notice';
import { SceneCard } from '../../ui/scene-card';
import { ScrollScreen } from '../../ui/scroll-screen';
import { ImportHeader } from './import-header';

interface ChooseFileStepProps {
  isPicking: boolean;
  onChooseFile: () => void;
}

export function ChooseFileStep({ isPicking, onChooseFile }: ChooseFileStepProps): ReactElement {
  return (
    <ScrollScreen
      header={<ImportHeader />}
      footer={<Button label="Choose a file" isBusy={isPicking} onPress={onChooseFile} />}
    >
      <SceneCard
        sceneKey="fishingHarbor"
        title="Bring your story here"
        message="You’ll see a preview before anything is added."
      />
      <ListGroup>
        <InfoRow
          icon={FileSpreadsheet}
          label="From Daylio"
          description="In Daylio, open More, then Export Entries, and choose CSV (table)."
        />
        <InfoRow
          icon={Archive}
          label="From this app"
          description="Choose a JSON backup. It also brings back entries you have deleted since."
        />
      </ListGroup>
      <Notice icon={Lock} message="Imported entries are never sent to AI." />
    </ScrollScreen>
  );
}
