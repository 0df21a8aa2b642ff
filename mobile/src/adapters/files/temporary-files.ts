import { randomUUID } from 'expo-crypto';
import { Directory, Paths, type File } from 'expo-file-system';

const SHARE_DIRECTORY_NAME = 'Share';
// expo-document-picker and expo-print write to the last two.
const CACHE_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'DocumentPicker', 'Print'];
const DELETION_DELAY_MS = 5 * 60_000;

export function deleteIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

export function scheduleDeletion(target: File | Directory): void {
  setTimeout(() => deleteIfExists(target), DELETION_DELAY_MS);
}

/** Deletes the files of a process that ended before its own deletions ran. */
export function deleteTemporaryFiles(): void {
  CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}

/** iOS copies a picked document to tmp/<bundle ID>-Inbox, where expo-document-picker leaves it. */
export function deleteIosPickerInbox(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return;
  const inboxes = temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'));
  inboxes.forEach(deleteIfExists);
}

export function createShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}
