export function createFakeScreenReader() {
  const screenReader = {
    isOn: false,

    isEnabled: async () => screenReader.isOn,
  };
  return screenReader;
}
