import type { Entry } from '@faith-journal/domain/entries/entry';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Draft } from '../storage/draft';
import type { Account } from './account';
import { useAccount, useAccountSelector } from './account-context';
import { discardDraft, listDrafts, openDraft, writeDraft, type DraftOptions } from './drafts';
import { saveDraft } from './entry-actions';

export type { Draft };

/** The functions are stable and act on the latest draft, even before it has rendered. */
export interface DraftEditor {
  draft: Draft;
  /** True when the latest change is only in memory, because the storage write failed. */
  hasWriteFailed: boolean;
  getLatestDraft: () => Draft;
  updateDraft: (changes: Partial<Pick<Draft, 'localDate' | 'mood' | 'tags' | 'text'>>) => void;
  /** Throws, and keeps the draft, when its text exceeds the limit or the storage write fails. */
  saveDraft: () => Entry;
  discardDraft: () => void;
}

function createDraftEditor(account: Account, options?: DraftOptions): StoreApi<DraftEditor> {
  return createStore<DraftEditor>((setState, getState) => ({
    draft: openDraft(account, options),
    hasWriteFailed: false,
    getLatestDraft: () => getState().draft,
    updateDraft(changes) {
      const draft = { ...getState().draft, ...changes };
      try {
        writeDraft(account, draft);
        setState({ draft, hasWriteFailed: false });
      } catch {
        setState({ draft, hasWriteFailed: true });
      }
    },
    saveDraft() {
      const entry = saveDraft(account, getState().draft);
      // A later change needs its own write ID, or the server would ignore it as a repeat.
      setState({ draft: openDraft(account, { entryId: entry.id }) });
      return entry;
    },
    discardDraft: () => discardDraft(account, getState().draft.entryId),
  }));
}

/** options is read on the first render only. */
export function useDraftEditor(options?: DraftOptions): DraftEditor {
  const account = useAccount();
  const [editorStore] = useState(() => createDraftEditor(account, options));
  useEffect(() => {
    // Other screens see the draft once the editor closes.
    return () => {
      account.notifyChange();
    };
  }, [account]);
  return useStore(editorStore);
}

export function useDrafts(): Draft[] {
  return useAccountSelector(listDrafts);
}
