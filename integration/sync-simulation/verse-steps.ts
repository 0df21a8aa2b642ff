import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import {
  getNoteDraft,
  openNoteDraft,
  saveNoteDraft,
  writeNoteDraft,
} from '../../mobile/src/state/note-drafts';
import {
  getSavedVerse,
  restoreSavedVerse,
  saveVerse,
  unsaveVerse,
} from '../../mobile/src/state/saved-verses';
import { listWords, typeWord } from './oracle';
import type { StepContext } from './step-context';

export const REF_KEYS = ['PSA 23:1', 'JHN 14:27'];

interface NoteOptions {
  refKey: string;
  keptWordCount: number;
  ending: 'save' | 'keepOpen';
}

function openNoteEditor({ device, screen }: StepContext, refKey: string) {
  screen.undoUnsave = undefined;
  screen.noteDraft ??= openNoteDraft(
    device.account,
    saveVerse(device.account, parseRefKey(refKey)),
  );
}

/** The note editor saves whenever it closes. */
export function closeNoteEditor({ device, screen }: StepContext) {
  if (screen.noteDraft) saveNoteDraft(device.account, screen.noteDraft);
  screen.noteDraft = undefined;
}

/** Continues in the open note editor, if there is one. */
export function editNote(context: StepContext, { refKey, keptWordCount, ending }: NoteOptions) {
  const { device, oracle, screen } = context;
  openNoteEditor(context, refKey);
  typeWord(oracle, { text: screen.noteDraft.text, keptWordCount }, (text) => {
    screen.noteDraft = { ...screen.noteDraft, text };
    writeNoteDraft(device.account, screen.noteDraft);
  });
  if (ending === 'save') closeNoteEditor(context);
}

export function toggleVerse(context: StepContext, refKey: string) {
  const { device, oracle, screen } = context;
  closeNoteEditor(context);
  const savedVerse = getSavedVerse(device.account, parseRefKey(refKey));
  if (!savedVerse) {
    saveVerse(device.account, parseRefKey(refKey));
    return;
  }
  const undoRemoval = oracle.recordRemoval(listWords(savedVerse.note));
  unsaveVerse(device.account, savedVerse);
  screen.undoUnsave = () => {
    restoreSavedVerse(device.account, savedVerse);
    undoRemoval();
  };
}

export function pressUndo({ screen }: StepContext) {
  screen.undoUnsave?.();
  screen.undoUnsave = undefined;
}

export function saveAllNoteDrafts(context: StepContext) {
  closeNoteEditor(context);
  for (const refKey of REF_KEYS) {
    if (!getNoteDraft(context.device.account, parseRefKey(refKey))) continue;
    openNoteEditor(context, refKey);
    closeNoteEditor(context);
  }
}
