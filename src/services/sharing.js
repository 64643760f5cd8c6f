import { Share } from 'react-native';

export const createSharingService = () => ({
  /** Resolves to SHARED or DISMISSED. Android does not report a dismissal. */
  async shareText({ title, message }) {
    const { action } = await Share.share({ title, message }, { subject: title, dialogTitle: title });
    return action === Share.dismissedAction ? 'DISMISSED' : 'SHARED';
  },
});
