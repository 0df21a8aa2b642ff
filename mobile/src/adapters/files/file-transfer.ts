import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { FileTransfer, PickedFile } from '../../ports/file-transfer';
import {
  createShareDirectory,
  deleteIfExists,
  deleteIosPickerInbox,
  deleteTemporaryFiles,
  scheduleDeletion,
} from './temporary-files';

// In points. Android takes its margins from the document's @page rule instead.
const IOS_PAGE_MARGINS = { top: 54, right: 54, bottom: 54, left: 54 };

async function shareFile(
  fileName: string,
  mimeType: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  const directory = createShareDirectory();
  try {
    // A name can contain a verse reference, whose colon many destinations refuse.
    const file = new File(directory, fileName.replace(/[^\w.-]+/g, '-'));
    await writeContent(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // On Android, shareAsync can resolve before the receiving app has read the file.
    if (Platform.OS === 'android') scheduleDeletion(directory);
    else deleteIfExists(directory);
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: providers report inconsistent MIME types for CSV and JSON files.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (asset === undefined) return null;
  if (Platform.OS === 'ios') deleteIosPickerInbox();

  const cachedCopy = new File(asset.uri);
  // The caller never reads a file that it refuses for its size.
  scheduleDeletion(cachedCopy);
  let pendingText: Promise<string> | undefined;
  return {
    name: asset.name,
    sizeBytes: cachedCopy.size,
    readText() {
      pendingText ??= cachedCopy.text().finally(() => deleteIfExists(cachedCopy));
      return pendingText;
    },
  };
}

export function createFileTransfer(): FileTransfer {
  deleteTemporaryFiles();
  return {
    shareJson: (fileName, json) =>
      shareFile(fileName, 'application/json', (file) => file.write(json)),
    sharePdf: (fileName, html) =>
      shareFile(fileName, 'application/pdf', async (file) => {
        const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
        await new File(uri).move(file);
      }),
    shareViewImage: (fileName, view) =>
      shareFile(fileName, 'image/png', async (file) => {
        // The default result is a file, which Android may put in external storage.
        const base64 = await captureRef(view, { format: 'png', result: 'base64' });
        file.write(base64, { encoding: 'base64' });
      }),
    pickFile,
  };
}
