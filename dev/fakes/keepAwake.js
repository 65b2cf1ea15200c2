export function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    keepScreenOn() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },

    isScreenKeptOn: () => lockCount > 0,
  };
}
