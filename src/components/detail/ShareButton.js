import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatShareMessage } from '../../i18n/scheduleText';
import IconButton from '../common/IconButton';
import { showToast } from '../common/ToastHost';

export default function ShareButton({ notice }) {
  const i18n = useI18n();
  const { sharing } = useServices();

  async function shareNotice() {
    try {
      const result = await sharing.shareText({ title: notice.title, message: formatShareMessage(i18n, notice) });
      if (result === 'COPIED') showToast({ message: i18n.t('detail.copied') });
    } catch {
      showToast({ message: i18n.t('detail.shareFailed') });
    }
  }

  return <IconButton icon="share-outline" label={i18n.t('detail.share')} onPress={shareNotice} />;
}
