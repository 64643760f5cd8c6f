import { formatInstant } from '@munpae/domain';
import { useClockStore, useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatSourceName } from '../../i18n/sourceText';
import { getSourceHealth } from '../../stores/freshness';
import { tones } from '../../theme';
import IconRow from '../common/IconRow';
import StatusCard from './StatusCard';

const STATUS_TONES = { CURRENT: tones.positive, STALE: tones.banner, FAILING: tones.danger };

export default function SourceRow({ source }) {
  const { t, locale } = useI18n();
  const meta = useNoticeStore((state) => state.meta);
  const now = useClockStore((state) => state.now);
  const today = useClockStore((state) => state.today);
  const { status, updatedAt, errorCode } = getSourceHealth(meta, source, now);
  return (
    <StatusCard
      title={formatSourceName(t, source)}
      subtitle={
        updatedAt === null
          ? t('settings.sources.neverUpdated')
          : t('settings.sources.updated', { time: formatInstant(updatedAt, locale, today) })
      }
      statusLabel={status && t(`settings.sources.${status}`)}
      statusTone={STATUS_TONES[status]}
    >
      {errorCode && (
        <IconRow
          icon="alert-circle-outline"
          color={tones.danger.text}
          text={t(`settings.sources.error.${errorCode}`)}
        />
      )}
    </StatusCard>
  );
}
