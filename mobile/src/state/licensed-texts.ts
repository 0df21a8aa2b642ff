import { isTextExpired, selectTextsToEvict } from '@faith-journal/domain/bible/licensed-cache';
import type { LicensedText } from '@faith-journal/domain/bible/licensed-text';
import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Account } from './account';
import { sendRequest, type RequestResult } from './send-request';

type TextKey = Pick<LicensedText, 'ref' | 'translation'>;

function formatTextKey({ ref, translation }: TextKey): string {
  return `${translation}/${formatRefKey(ref)}`;
}

export function getCachedText({ storage, ports }: Account, key: TextKey): LicensedText | undefined {
  const text = storage.licensedTexts.getRecord(formatTextKey(key));
  return text && !isTextExpired(text, ports.clock.getCurrentTime()) ? text : undefined;
}

/** Applies the licence's age and size limits to the cache. */
export function evictLicensedTexts({ storage, ports }: Account): void {
  const { licensedTexts } = storage;
  const now = ports.clock.getCurrentTime();
  for (const text of selectTextsToEvict(licensedTexts.listRecords(), now)) {
    licensedTexts.removeRecord(formatTextKey(text));
  }
}

/** Reads the cache, else the server. The result's data is null when neither has the text. */
export function loadLicensedText(
  account: Account,
  key: TextKey,
): Promise<RequestResult<LicensedText | null>> {
  return sendRequest(account, async () => {
    const cachedText = getCachedText(account, key);
    if (cachedText) return cachedText;
    const text = await account.api.verses.getText.query(key);
    if (text) {
      account.storage.licensedTexts.setRecord(formatTextKey(text), text);
      evictLicensedTexts(account);
      account.notifyChange();
    }
    return text;
  });
}

export function refreshLicensedTranslations(account: Account): Promise<RequestResult> {
  return sendRequest(account, async () => {
    account.storage.licensedTranslations.setValue(
      await account.api.verses.listTranslations.query(),
    );
    account.notifyChange();
  });
}
