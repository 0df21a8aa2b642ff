import {
  TRANSLATION_NAMES,
  type LicensedTranslation,
} from '@faith-journal/domain/bible/translations';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import Copyright from 'lucide-react-native/icons/copyright';
import type { ReactElement } from 'react';
import { useVerseText } from '../../state/use-verse-text';
import { InfoRow } from '../../ui/info-row';

// A provider sends its notice only with a passage, and every translation has this one.
const NOTICE_REF = parseRefKey('PSA 23:1');

export function PublisherNoticeRow({
  translation,
}: {
  translation: LicensedTranslation;
}): ReactElement {
  const { copyright, isLoading } = useVerseText(NOTICE_REF, translation);
  const placeholder = isLoading
    ? 'Getting the publisher’s notice'
    : 'Under copyright. The publisher’s notice can’t be reached right now.';
  return (
    <InfoRow
      icon={Copyright}
      label={TRANSLATION_NAMES[translation]}
      description={copyright ?? placeholder}
    />
  );
}
