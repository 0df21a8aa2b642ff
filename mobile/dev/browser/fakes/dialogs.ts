import { createStore } from 'zustand';
import type { ConfirmationRequest, Dialogs } from '../../../src/ports/dialogs';

interface OpenDialog extends ConfirmationRequest {
  onClose: (isConfirmed: boolean) => void;
}

/** The dialog that DialogHost shows. */
export const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export const fakeDialogs: Dialogs = {
  requestConfirmation(request) {
    // As on Android, a new dialog dismisses the one that is open.
    dialogStore.getState().dialog?.onClose(false);
    return new Promise((resolve) => {
      const onClose = (isConfirmed: boolean): void => {
        dialogStore.setState({ dialog: null });
        resolve(isConfirmed);
      };
      dialogStore.setState({ dialog: { ...request, onClose } });
    });
  },
};
