import { captureRef } from 'react-native-view-shot';
import type { FileTransfer, PickedFile } from '../../../src/ports/file-transfer';

function downloadBlob(fileName: string, blob: Blob): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(blob);
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export const fakeFileTransfer: FileTransfer = {
  shareJson: (fileName, json) => downloadBlob(fileName, new Blob([json])),
  // A page cannot render a PDF without the print dialog, so this downloads the source document.
  sharePdf: (fileName, html) => downloadBlob(`${fileName}.html`, new Blob([html])),
  async shareViewImage(fileName, view) {
    const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
    await downloadBlob(fileName, await response.blob());
  },
  pickFile,
};
