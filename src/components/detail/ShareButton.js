import { showToast } from '../../feedback/toast';
import { useNoticeStore, useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatShareMessage } from '../../i18n/scheduleText';
import IconButton from '../common/IconButton';

/** Shares the dates and links of `notices` under `title`. */
export default function ShareButton({ title, notices }) {
  const i18n = useI18n();
  const { sharing, logger } = useServices();
  const publicWebUrl = useNoticeStore((state) => state.meta?.publicWebUrl);

  async function shareNotices() {
    const message = notices.map((notice) => formatShareMessage(i18n, notice, publicWebUrl)).join('\n\n');
    try {
      if ((await sharing.shareText({ title, message })) === 'COPIED') showToast({ message: i18n.t('detail.copied') });
    } catch (error) {
      logger.logError('Sharing failed', error);
      showToast({ message: i18n.t('detail.shareFailed') });
    }
  }

  return <IconButton icon="share-outline" label={i18n.t('detail.share')} onPress={shareNotices} />;
}
