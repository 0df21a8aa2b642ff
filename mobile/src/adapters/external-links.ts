import { Linking } from 'react-native';
import type { ExternalLinks } from '../ports/external-links';

export const externalLinks: ExternalLinks = {
  async openUrl(url) {
    // No canOpenURL check: it fails for schemes that the app does not declare, such as sms.
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
