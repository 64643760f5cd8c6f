import { getResultStageKind } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import IconRow from '../common/IconRow';
import { formatApplicationProgress } from './progressText';

/** The rows of a notice card after "I applied": the recorded outcome, the next stage, and a result to look up. */
export default function ApplicationProgress({ notice, bookmark, today }) {
  const i18n = useI18n();
  const resultStageKind = getResultStageKind(notice, bookmark, today);
  const hasResultDate = Boolean(notice.shortlistAt ?? notice.winnersAt);
  return (
    <>
      <IconRow icon="checkmark-circle-outline" text={formatApplicationProgress(i18n, notice, bookmark, today)} />
      {hasResultDate && resultStageKind && !bookmark.outcomes[resultStageKind] ? (
        <IconRow icon="information-circle-outline" text={i18n.t('applied.result.isPublished')} />
      ) : null}
    </>
  );
}
