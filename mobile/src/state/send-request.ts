import { classifyError, type ApiFailure } from '../sync/api-failure';
import type { Account } from './account';

export interface RequestResult<Data = void> {
  data?: Data;
  failure?: ApiFailure;
}

/**
 * Runs a request that needs the network and is never queued. A failure starts a sync, which
 * detects an ended session and keeps retrying until the connection returns.
 */
export async function sendRequest<Data>(
  account: Account,
  request: () => Promise<Data>,
): Promise<RequestResult<Data>> {
  try {
    return { data: await request() };
  } catch (error) {
    void account.syncEngine.requestSync();
    return { failure: classifyError(error) };
  }
}

interface JobRequest<Row> {
  getStoredRow: () => unknown;
  startJob: () => Promise<Row>;
  storeRow: (row: Row) => void;
}

/** Starts a server job after uploading the queue, since the job reads the consent and entries. */
export function sendJobRequest<Row>(
  account: Account,
  { getStoredRow, startJob, storeRow }: JobRequest<Row>,
): Promise<RequestResult> {
  const { settingQueue, entries } = account.storage;
  return sendRequest(account, async () => {
    if (settingQueue.countRecords() + entries.queue.countRecords() > 0) {
      await account.syncEngine.waitForNextCycle();
    }
    const previousRow = getStoredRow();
    const row = await startJob();
    // A pull during the request may have stored a newer state, which no later pull would repeat.
    if (getStoredRow() === previousRow) storeRow(row);
    account.notifyChange();
  });
}
