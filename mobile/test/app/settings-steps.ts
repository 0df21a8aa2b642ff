import { pressControl } from './render-app';

/** Goes from Home to the page behind a row of Settings. */
export async function openSettingsPage(rowLabel: string) {
  await pressControl('Settings');
  await pressControl(rowLabel);
}

export async function chooseImportFile(app, text: string, overrides = {}) {
  const file = { name: 'export.csv', sizeBytes: text.length, readText: async () => text };
  app.fileTransfer.pickFile.mockResolvedValueOnce({ ...file, ...overrides });
  await pressControl(/^Choose (a|another) file$/);
}

/** Goes from Home through the import of a file that has no unknown mood. */
export async function importFile(app, text: string) {
  await openSettingsPage('Import entries');
  await chooseImportFile(app, text);
  await pressControl('Add to my journal');
}
