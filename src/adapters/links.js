import { Linking } from 'react-native';

export const links = {
  /** Resolves to false when no app opened `url`. */
  async openUrl(url) {
    // canOpenURL is false for any scheme that the manifest does not declare, so it is not used.
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
