export function createFakeSplash() {
  const splash = {
    isVisible: true,

    hideSplash() {
      splash.isVisible = false;
    },

    resetProcessState() {
      splash.isVisible = true;
    },
  };
  return splash;
}
