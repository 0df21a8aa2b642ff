import { formatMediumDate } from '@faith-journal/domain/calendar/format-date';
import { MAX_ENTRY_TEXT_LENGTH } from '@faith-journal/domain/entries/entry';
import type { ImportPlan } from '@faith-journal/domain/import/plan-import';
import { formatCount, formatInteger } from '@faith-journal/domain/text/format-count';
import {
  formatEntryCount,
  formatJournalSize,
} from '@faith-journal/domain/text/format-journal-size';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListX from 'lucide-react-native/icons/list-x';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../state/use-announcement';
import { useLocaleSettings } from '../../state/use-local-time';
import { InfoRow } from '../../ui/info-row';
import { ListGroup } from '../../ui/list-group';
import { SceneCard } from '../../ui/scene-card';

const FORMAT_DESCRIPTIONS: Record<ImportPlan['format'], string> = {
  daylio:
    'Daylio’s rad, good, meh, bad and awful become 9, 7, 5, 3 and 1. Activities become feelings where they name one, and otherwise stay in the text.',
  journal: 'A backup from this app, with its verses and notes.',
};

function describeDateRange(dateRange: ImportPlan['dateRange'], usesDayFirstDates: boolean): string {
  if (!dateRange) return 'No new entries';
  const dates = new Set([dateRange.startDate, dateRange.endDate]);
  return Array.from(dates, (date) => formatMediumDate(date, usesDayFirstDates)).join(' to ');
}

export function PlanPreview({
  fileName,
  plan,
}: {
  fileName: string;
  plan: ImportPlan;
}): ReactElement {
  const { entries, savedVerses, unknownMoods, duplicateCount, continuationCount, skippedRows } =
    plan;
  const { usesDayFirstDates } = useLocaleSettings();
  const title = `${formatJournalSize(entries.length, savedVerses.length)} to add`;
  const dateRange = describeDateRange(plan.dateRange, usesDayFirstDates);
  useAnnouncement(`${title}. ${dateRange}`);
  return (
    <>
      <SceneCard sceneKey="fishingHarbor" title={title} message={dateRange} />
      <ListGroup>
        {skippedRows.length > 0 && (
          <InfoRow
            icon={ListX}
            label={`${formatCount(skippedRows.length, 'row')} can’t be read`}
            description="You’ll see where and why at the end."
          />
        )}
        {unknownMoods.length > 0 && (
          <InfoRow
            icon={SlidersHorizontal}
            label={`${formatCount(unknownMoods.length, 'mood')} to match`}
            description="Next, you choose a face for each mood name that this app doesn’t know."
          />
        )}
        {duplicateCount > 0 && (
          <InfoRow
            icon={CopyCheck}
            label={`${formatEntryCount(duplicateCount)} already here`}
            description="Nothing is added twice."
          />
        )}
        {continuationCount > 0 && (
          <InfoRow
            icon={Scissors}
            label={`Long notes add ${formatEntryCount(continuationCount)}`}
            description={`A note over ${formatInteger(MAX_ENTRY_TEXT_LENGTH)} characters continues in another entry.`}
          />
        )}
        <InfoRow icon={FileText} label={fileName} description={FORMAT_DESCRIPTIONS[plan.format]} />
      </ListGroup>
    </>
  );
}
