import { getLocales } from 'expo-localization';

export const locale = {
  /** Returns BCP 47 tags, most preferred first. */
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
