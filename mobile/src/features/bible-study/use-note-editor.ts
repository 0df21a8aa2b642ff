import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useShowSnackbar } from '../../components/snackbar-provider';
import { useAppNavigation } from '../../components/use-app-navigation';
import type { ConfirmationRequest } from '../../ports/dialogs';
import { useAccount } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { openNoteDraft, saveNoteDraft, writeNoteDraft } from '../../state/note-drafts';

const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Leave and lose your latest words?',
  message: 'This note couldn’t be stored on your phone.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

interface NoteEditor {
  text: string;
  /** True when text is only in memory, because the storage write failed. */
  hasWriteFailed: boolean;
  changeText: (text: string) => void;
}

/** Stores a draft on every change, and saves it as the note when the screen closes in any way. */
export function useNoteEditor(savedVerse: SavedVerse): NoteEditor {
  const account = useAccount();
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();
  const showSnackbar = useShowSnackbar();
  const [draft, setDraft] = useState(() => openNoteDraft(account, savedVerse));
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  function changeText(text: string): void {
    const changedDraft = { ...draft, text };
    setDraft(changedDraft);
    try {
      writeNoteDraft(account, changedDraft);
      setHasWriteFailed(false);
    } catch {
      setHasWriteFailed(true);
    }
  }

  function trySaveNote(): boolean {
    try {
      saveNoteDraft(account, draft);
      return true;
    } catch {
      return false;
    }
  }

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const canLeave = trySaveNote() || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(action);
  }
  usePreventRemove(hasWriteFailed, ({ data }) => void confirmRemoval(data.action));

  const handleRemoval = useEffectEvent(() => {
    if (hasWriteFailed) return;
    if (!trySaveNote()) showSnackbar({ message: 'Your note is kept as a draft' });
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemoval()), [navigation]);

  return { text: draft.text, hasWriteFailed, changeText };
}
