export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves false when the dialog is cancelled or dismissed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
