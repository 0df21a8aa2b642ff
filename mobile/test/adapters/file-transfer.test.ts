import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileTransfer } from '../../src/adapters/files/file-transfer';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => jest.requireActual('./native-mocks/expo-crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async (view) => btoa(view) }));
jest.useFakeTimers();

const sandboxDirectory = Paths.document.parentDirectory;
const iosTemporaryDirectory = new Directory(sandboxDirectory, 'tmp');
let fileTransfer;
let sharedFile;

function writeFile(directory, relativePath, content) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

function listFileNames(paths = [Paths.cache, iosTemporaryDirectory]) {
  return paths
    .filter((path) => path.exists)
    .flatMap((path) => (path instanceof Directory ? listFileNames(path.list()) : path.name));
}

beforeEach(() => {
  jest.clearAllTimers();
  fileTransfer = createFileTransfer();
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFile = { name: file.name, content: await file.text(), mimeType };
  });
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeFile(Paths.cache, 'Print/1.pdf', html),
  }));
  getDocumentAsync.mockImplementation(async () => {
    if (Platform.OS === 'ios') writeFile(iosTemporaryDirectory, 'app-Inbox/moods.csv', 'date,mood');
    const uri = writeFile(Paths.cache, 'DocumentPicker/1.csv', 'date,mood');
    return { canceled: false, assets: [{ name: 'moods.csv', uri }] };
  });
});

describe.each([
  ['shareJson', 'journal.json', 'application/json'],
  ['sharePdf', 'journal.pdf', 'application/pdf'],
  ['shareViewImage', 'verse.png', 'image/png'],
])('%s', (method, name, mimeType) => {
  it('shares the content under the given name', async () => {
    await fileTransfer[method](name, 'content');

    expect(sharedFile).toEqual({ name, content: 'content', mimeType });
  });

  it('keeps the file after the share sheet closes only on Android', async () => {
    await fileTransfer[method](name, 'content');

    expect(listFileNames()).toEqual(Platform.select({ ios: [], android: [name] }));
  });

  it('leaves no file after the deletion delay', async () => {
    await fileTransfer[method](name, 'content');

    jest.runOnlyPendingTimers();

    expect(listFileNames()).toEqual([]);
  });
});

it('leaves no file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Failed to share the file'));

  await expect(fileTransfer.shareJson('journal.json', '{}')).rejects.toThrow('Failed to share');
  jest.runOnlyPendingTimers();

  expect(listFileNames()).toEqual([]);
});

it('replaces characters that are unsafe in a file name', async () => {
  await fileTransfer.shareViewImage('John 3:16.png', 'content');

  expect(sharedFile.name).toBe('John-3-16.png');
});

it("deletes a previous process's files at launch", async () => {
  await fileTransfer.shareJson('journal.json', '{}');
  await fileTransfer.pickFile();
  await printToFileAsync({ html: 'content' });

  createFileTransfer();

  expect(listFileNames()).toEqual([]);
});

describe('pickFile', () => {
  it("resolves the file's metadata", async () => {
    expect(await fileTransfer.pickFile()).toMatchObject({ name: 'moods.csv', sizeBytes: 9 });
  });

  it('returns the text on every read', async () => {
    const file = await fileTransfer.pickFile();

    expect([await file.readText(), await file.readText()]).toEqual(['date,mood', 'date,mood']);
  });

  it('leaves no copy after the read', async () => {
    const file = await fileTransfer.pickFile();

    await file.readText();

    expect(listFileNames()).toEqual([]);
  });

  it('leaves no copy of a file that is never read', async () => {
    await fileTransfer.pickFile();

    jest.runOnlyPendingTimers();

    expect(listFileNames()).toEqual([]);
  });

  it('resolves null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileTransfer.pickFile()).toBeNull();
  });
});
