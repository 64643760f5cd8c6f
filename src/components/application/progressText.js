import { getNextStage, getResultStageKind, isApplicationActive } from '@munpae/domain';
import { joinTexts } from '../../i18n/noticeText';
import { formatPeriod } from '../../i18n/scheduleText';

/** Returns the recorded outcome of an applied `bookmark`, and the next stage with its period. */
export function formatApplicationProgress(i18n, notice, bookmark, today) {
  const { t } = i18n;
  const resultStageKind = getResultStageKind(notice, bookmark, today);
  const outcome = bookmark.outcomes[resultStageKind];
  const stage = notice.isPostponed ? null : getNextStage(notice, today);
  return joinTexts([
    t(outcome ? `applied.outcome.${resultStageKind}.${outcome}` : 'applied.done'),
    isApplicationActive(bookmark) &&
      (stage ? `${t(`stage.${stage.kind}`)} ${formatPeriod(i18n, stage, today)}` : t('applied.noNextStage')),
  ]);
}
