import { MAX_ENTRY_TEXT_LENGTH } from '@faith-journal/domain/entries/entry';
import { countCharacters } from '@faith-journal/domain/text/character-count';
import { formatCount, formatInteger } from '@faith-journal/domain/text/format-count';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useDependencies } from '../../state/dependencies-context';
import type { Draft, DraftEditor } from '../../state/use-drafts';
import type { Dictation } from './use-dictation';

const STORAGE_ERROR = 'This couldn’t be stored. Free some space on your phone, then try again.';

interface ExitActions {
  saveError: string | null;
  saveEntry: () => Promise<void>;
  /** Keeps the draft. */
  closeEditor: () => Promise<void>;
  confirmDiscard: () => Promise<void>;
}

function getLengthError(text: string): string | null {
  const excessCount = countCharacters(text) - MAX_ENTRY_TEXT_LENGTH;
  if (excessCount <= 0) return null;
  const limit = formatInteger(MAX_ENTRY_TEXT_LENGTH);
  return `This is ${formatCount(excessCount, 'character')} over the ${limit} limit. Shorten\u00a0it\u00a0to\u00a0save.`;
}

/** Each action first waits for the final transcript of a dictation in progress. */
export function useExitActions(editor: DraftEditor, { stopDictation }: Dictation): ExitActions {
  const navigation = useAppNavigation();
  const { dialogs, haptics } = useDependencies();
  const [failure, setFailure] = useState<{ message: string; draft: Draft } | null>(null);
  // The screen still receives presses while it animates away.
  const hasExited = useRef(false);

  /** Shows message until the draft next changes. */
  function reportFailure(message: string): void {
    setFailure({ message, draft: editor.getLatestDraft() });
  }

  function closeScreen(): void {
    if (!hasExited.current) navigation.pop();
    hasExited.current = true;
  }

  async function saveEntry(): Promise<void> {
    await stopDictation();
    if (hasExited.current) return;
    const { entryId, baseEntry, text } = editor.getLatestDraft();
    const lengthError = getLengthError(text);
    if (lengthError) return reportFailure(lengthError);
    try {
      editor.saveDraft();
    } catch {
      return reportFailure(STORAGE_ERROR);
    }
    haptics.playSuccess();
    hasExited.current = true;
    // Every save leads to a screen that shows the entry's safety card and verses.
    const wasOpenedFromTab = navigation.getState().routes.at(-2)?.name === 'Tabs';
    if (!baseEntry) navigation.replace('Recommendations', { entryId });
    else if (wasOpenedFromTab) navigation.replace('EntryDetail', { entryId });
    else navigation.pop();
  }

  async function closeEditor(): Promise<void> {
    await stopDictation();
    if (!editor.hasWriteFailed) return closeScreen();
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Close and lose your latest words?',
      message: 'They couldn’t be stored on this phone.',
      confirmLabel: 'Close',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (isConfirmed) closeScreen();
  }

  async function confirmDiscard(): Promise<void> {
    await stopDictation();
    const isEdit = editor.draft.baseEntry !== null;
    const isConfirmed = await dialogs.requestConfirmation({
      title: isEdit ? 'Discard your changes?' : 'Discard this check-in?',
      message: isEdit ? 'The entry stays as you last saved it.' : 'It can’t be brought back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      editor.discardDraft();
    } catch {
      return reportFailure(STORAGE_ERROR);
    }
    closeScreen();
  }

  function getSaveError(): string | null {
    if (failure?.draft === editor.draft) return failure.message;
    return editor.hasWriteFailed ? STORAGE_ERROR : null;
  }

  return { saveError: getSaveError(), saveEntry, closeEditor, confirmDiscard };
}
