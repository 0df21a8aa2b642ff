import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { GeneratedText, GeneratedTextKey } from '@faith-journal/domain/verses/generated-text';
import type { AccountStorage } from './account-storage';

type PanelKey = Pick<GeneratedTextKey, 'ref' | 'kind'>;

function formatPanelKey({ ref, kind }: PanelKey): string {
  return `${formatRefKey(ref)}/${kind}`;
}

export function getNewestGeneratedText(
  storage: AccountStorage,
  panelKey: PanelKey,
): GeneratedText | undefined {
  return storage.generatedTexts.getRecord(formatPanelKey(panelKey));
}

/** Keeps only the newest row of each reference and kind, because no screen shows an older one. */
export function storeGeneratedText(storage: AccountStorage, row: GeneratedText): void {
  const newestRow = getNewestGeneratedText(storage, row);
  if (newestRow && newestRow.localDate > row.localDate) return;
  storage.generatedTexts.setRecord(formatPanelKey(row), row);
}
