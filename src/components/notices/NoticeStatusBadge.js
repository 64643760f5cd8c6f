import { getStatus } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { formatWithdrawal } from '../../i18n/noticeText';
import { statusTones, tones } from '../../theme';
import Badge from '../common/Badge';

export default function NoticeStatusBadge({ notice, today }) {
  const i18n = useI18n();
  const { t } = i18n;
  if (notice.withdrawn) return <Badge label={formatWithdrawal(i18n, notice, 'notice.withdrawn')} tone={tones.danger} />;
  if (notice.isPostponed) return <Badge label={t('notice.postponed')} tone={tones.caution} />;
  const status = getStatus(notice, today);
  if (status === 'UPCOMING' && !notice.applyStart) return <Badge label={t('notice.startUnknown')} />;
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}
