export function createFakeAppearance() {
  const appearance = {
    isDarkForced: false,

    setDarkForced(isForced) {
      appearance.isDarkForced = isForced;
    },

    resetProcessState: () => appearance.setDarkForced(false),
  };
  return appearance;
}
