import { Clipboard } from 'react-native-web';

async function copyText(text) {
  // `navigator.clipboard` exists only on https and localhost.
  if (navigator.clipboard) await navigator.clipboard.writeText(text);
  else if (!Clipboard.setString(text)) throw new Error('The browser refused the copy command');
}

export const createSharingService = () => ({
  /** Resolves to SHARED or DISMISSED, or to COPIED in a browser without a share sheet. */
  async shareText({ title, message }) {
    if (!navigator.share) {
      await copyText(message);
      return 'COPIED';
    }
    try {
      await navigator.share({ title, text: message });
      return 'SHARED';
    } catch (error) {
      if (error.name === 'AbortError') return 'DISMISSED';
      throw error;
    }
  },
});
