import { Appearance } from 'react-native';

export const appearance = {
  /** Also darkens what the system draws for the app, such as the iOS keyboard and the map. */
  setDarkForced: (isForced) => Appearance.setColorScheme(isForced ? 'dark' : 'unspecified'),
};
