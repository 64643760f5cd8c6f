import { countDaysBetween, formatCountdown, getNextStage, getStageDueDate, getStatus } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

function formatClosingCountdown(t, notice, { daysLeft, today }) {
  if (daysLeft === null) return null;
  const key = getStatus(notice, today) === 'OPEN' ? 'notice.countdown' : 'notice.countdownBeforeStart';
  return t(key, { countdown: formatCountdown(daysLeft) });
}

function formatStageCountdown(t, notice, { today }) {
  const stage = getNextStage(notice, today);
  return stage && `${t(`stage.${stage.kind}`)} ${formatCountdown(countDaysBetween(today, getStageDueDate(stage)))}`;
}

/** D-n to the deadline of `useDeadline`, or to the next stage once the user has applied. */
export default function CountdownBadge({ notice, deadline, isApplied }) {
  const { t } = useI18n();
  if (notice.withdrawn || notice.isPostponed) return null;
  const label = (isApplied ? formatStageCountdown : formatClosingCountdown)(t, notice, deadline);
  return label ? <Badge label={label} tone={tones.accent} /> : null;
}
