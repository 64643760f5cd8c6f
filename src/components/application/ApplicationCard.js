import { getNextStage } from '@munpae/domain';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatPeriod } from '../../i18n/scheduleText';
import { tones } from '../../theme';
import IconRow from '../common/IconRow';
import SettingRow from '../common/SettingRow';
import StyledText from '../common/StyledText';
import ToggleSwitch from '../common/ToggleSwitch';
import ValueRow from '../common/ValueRow';

/** "I applied", and then the next stage. Hidden until applications can have opened. */
export default function ApplicationCard({ notice, bookmark, today }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { addBookmark, updateBookmark } = useStores().bookmarks.getState();
  const isApplied = Boolean(bookmark?.isApplied);
  if (notice.withdrawn || (!isApplied && today < notice.applyStart)) return null;

  const setApplied = (value) =>
    bookmark ? updateBookmark(notice.id, { isApplied: value }) : addBookmark(notice, { isApplied: value });
  const stage = getNextStage(notice, today);
  const areDocumentsPending = !notice.documentEnd || notice.documentEnd >= today;

  return (
    <SettingRow
      title={t('applied.title')}
      subtitle={isApplied ? null : t('applied.hint')}
      control={<ToggleSwitch label={t('applied.title')} value={isApplied} onValueChange={setApplied} />}
    >
      {isApplied && (
        <>
          {stage ? (
            <ValueRow
              label={t('applied.nextStage', { stage: t(`stage.${stage.kind}`) })}
              value={formatPeriod(i18n, stage, today)}
              variant="bodyStrong"
            />
          ) : (
            <StyledText>{t('applied.noNextStage')}</StyledText>
          )}
          {areDocumentsPending && (
            <IconRow
              icon="alert-circle-outline"
              color={tones.caution.text}
              text={t(notice.documentEnd ? 'applied.documentWarning' : 'applied.documentDatesUnknown')}
            />
          )}
        </>
      )}
    </SettingRow>
  );
}
