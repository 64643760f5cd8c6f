import { setStringAsync } from 'expo-clipboard';

export const createClipboardService = () => ({
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The platform refused the clipboard write');
  },
});
