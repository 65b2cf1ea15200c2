import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
