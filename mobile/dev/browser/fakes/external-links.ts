import type { ExternalLinks } from '../../../src/ports/external-links';
import { updateDeviceState } from '../device-store';

/** Records url for the preview page to show. Following it could dial a real helpline. */
function recordUrl(url: string): Promise<void> {
  updateDeviceState({ openedUrl: url });
  return Promise.resolve();
}

export const fakeExternalLinks: ExternalLinks = {
  openUrl: recordUrl,
  openSystemSettings: () => recordUrl('app-settings:'),
};
