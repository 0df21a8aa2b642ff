import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { dialogStore } from './dialogs';
import './dialog-host.css';

/** A modal dialog element is in the browser's top layer, above any React Native Modal. */
function showModal(element: HTMLDialogElement | null): void {
  element?.showModal();
}

export function DialogHost(): ReactElement | null {
  const { dialog } = useStore(dialogStore);
  if (!dialog) return null;

  return (
    <dialog
      ref={showModal}
      role="alertdialog"
      aria-label={dialog.title}
      className="alert"
      onCancel={() => dialog.onClose(false)}
    >
      <h2>{dialog.title}</h2>
      <p>{dialog.message}</p>
      <div className="alert-actions">
        <button type="button" className="alert-cancel" onClick={() => dialog.onClose(false)}>
          {dialog.cancelLabel}
        </button>
        <button
          type="button"
          className={dialog.isDestructive ? 'alert-destructive' : undefined}
          onClick={() => dialog.onClose(true)}
        >
          {dialog.confirmLabel}
        </button>
      </div>
    </dialog>
  );
}
