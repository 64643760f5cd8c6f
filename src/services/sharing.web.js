export const createSharingService = ({ clipboard }) => ({
  /** Resolves to SHARED or DISMISSED, or to COPIED in a browser without a share sheet. */
  async shareText({ title, message }) {
    if (!navigator.share) {
      await clipboard.copyText(message);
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
