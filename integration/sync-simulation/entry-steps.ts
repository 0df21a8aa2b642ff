import { discardDraft, listDrafts, openDraft, writeDraft } from '../../mobile/src/state/drafts';
import { deleteEntry, findEntryVerses, saveDraft } from '../../mobile/src/state/entry-actions';
import type { Draft } from '../../mobile/src/storage/draft';
import { listTokens, typeWord } from './oracle';
import type { StepContext } from './step-context';

interface EditOptions {
  /** Null starts a new entry. */
  entryIndex: number | null;
  field: 'text' | 'localDate' | null;
  ending: 'save' | 'discard' | 'close' | 'keepOpen';
}

/** Sorting by text makes an index select the same entry on both devices, which causes conflicts. */
function selectByIndex<Item extends { text: string }>(items: Item[], index: number) {
  items.sort((first, second) => first.text.localeCompare(second.text, 'en'));
  return items.at(index % items.length);
}

function openEditor({ device }: StepContext, entryIndex: number | null) {
  if (entryIndex === null) return openDraft(device.account);
  const entries = device.listEntries().map(({ id, text }) => ({ entryId: id, text }));
  const item = selectByIndex([...entries, ...listDrafts(device.account)], entryIndex);
  return openDraft(device.account, { entryId: item?.entryId });
}

function updateDraft({ device, screen }: StepContext, changes: Partial<Draft>) {
  screen.draft = { ...screen.draft, ...changes };
  writeDraft(device.account, screen.draft);
}

function changeField(context: StepContext, field: EditOptions['field']) {
  const { oracle, screen } = context;
  const { text } = screen.draft;
  if (field === 'text' || text === '') {
    // Every version of an entry keeps its first word, so a duplicate entry repeats a word.
    typeWord(oracle, { text, keptWordCount: 1 }, (text) => updateDraft(context, { text }));
  } else if (field === 'localDate') {
    const localDate = oracle.createDate();
    oracle.recordRemoval([screen.draft.localDate]);
    updateDraft(context, { localDate });
    oracle.recordInput([localDate]);
  }
}

function listUnsavedTokens(draft: Draft) {
  const savedTokens = draft.baseEntry ? listTokens(draft.baseEntry) : [];
  return listTokens(draft).filter((token) => !savedTokens.includes(token));
}

/** Continues in the open editor, if there is one. */
export function editEntry(context: StepContext, { entryIndex, field, ending }: EditOptions) {
  const { device, oracle, screen } = context;
  screen.draft ??= openEditor(context, entryIndex);
  changeField(context, field);
  if (ending === 'save') saveDraft(device.account, screen.draft);
  if (ending === 'discard') {
    oracle.recordRemoval(listUnsavedTokens(screen.draft));
    discardDraft(device.account, screen.draft.entryId);
  }
  if (ending !== 'keepOpen') screen.draft = undefined;
}

/** The editor is a modal, so opening an entry's screen closes it. */
function openEntry({ device, screen }: StepContext, entryIndex: number) {
  screen.draft = undefined;
  return selectByIndex(device.listEntries(), entryIndex);
}

export function removeEntry(context: StepContext, entryIndex: number) {
  const { device, oracle } = context;
  const entry = openEntry(context, entryIndex);
  if (!entry) return;
  const drafts = listDrafts(device.account).filter(({ entryId }) => entryId === entry.id);
  oracle.recordRemoval([...listTokens(entry), ...drafts.flatMap(listUnsavedTokens)]);
  deleteEntry(device.account, entry);
}

export function findVerses(context: StepContext, entryIndex: number) {
  const entry = openEntry(context, entryIndex);
  if (entry) findEntryVerses(context.device.account, entry.id);
}

export function saveAllDrafts({ device }: StepContext) {
  for (const draft of listDrafts(device.account)) saveDraft(device.account, draft);
}
