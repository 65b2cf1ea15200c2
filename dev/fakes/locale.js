export function createFakeLocale(settings) {
  return {
    getLanguageTags: () => settings.get('languageTags') ?? ['en-US'],

    setLanguageTags(languageTags) {
      settings.set('languageTags', languageTags);
    },
  };
}
