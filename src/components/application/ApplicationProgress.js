import { getNextStage, getResultStageKind, isApplicationActive } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { formatPeriod } from '../../i18n/scheduleText';
import IconRow from '../common/IconRow';

/** The rows of a notice card after "I applied": the recorded outcome, the next stage, and a result to look up. */
export default function ApplicationProgress({ notice, bookmark, today }) {
  const i18n = useI18n();
  const { t } = i18n;
  const resultStageKind = getResultStageKind(notice, bookmark, today);
  const outcome = bookmark.outcomes[resultStageKind];
  const hasResultDate = Boolean(notice.shortlistAt ?? notice.winnersAt);
  const stage = notice.isPostponed ? null : getNextStage(notice, today);
  const parts = [
    t(outcome ? `applied.outcome.${resultStageKind}.${outcome}` : 'applied.done'),
    isApplicationActive(bookmark) &&
      (stage ? `${t(`stage.${stage.kind}`)} ${formatPeriod(i18n, stage, today)}` : t('applied.noNextStage')),
  ];
  return (
    <>
      <IconRow icon="checkmark-circle-outline" text={parts.filter(Boolean).join(' · ')} />
      {hasResultDate && resultStageKind && !outcome ? (
        <IconRow icon="information-circle-outline" text={t('applied.result.isPublished')} />
      ) : null}
    </>
  );
}
