import { setStringAsync } from 'expo-clipboard';

export const clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
