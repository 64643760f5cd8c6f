import { showToast } from '../../feedback/toast';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatShareMessage } from '../../i18n/scheduleText';
import IconButton from '../common/IconButton';

export default function ShareButton({ notice }) {
  const i18n = useI18n();
  const { sharing, logger } = useServices();

  async function shareNotice() {
    try {
      const result = await sharing.shareText({ title: notice.title, message: formatShareMessage(i18n, notice) });
      if (result === 'COPIED') showToast({ message: i18n.t('detail.copied') });
    } catch (error) {
      logger.logError('Sharing failed', error);
      showToast({ message: i18n.t('detail.shareFailed') });
    }
  }

  return <IconButton icon="share-outline" label={i18n.t('detail.share')} onPress={shareNotice} />;
}
