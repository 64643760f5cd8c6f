import {
  countDaysBetween,
  formatCountdown,
  getNextStage,
  getStageDueDate,
  getStatus,
  isNotSelected,
  isSuspended,
} from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

function NextStageBadge({ notice, today }) {
  const { t } = useI18n();
  const stage = getNextStage(notice, today);
  if (!stage) return null;
  const countdown = formatCountdown(countDaysBetween(today, getStageDueDate(stage)));
  return <Badge label={`${t(`stage.${stage.kind}`)} ${countdown}`} tone={tones.accent} />;
}

/** D-n to the deadline of `useDeadline`, or to the next stage once the user has applied. */
export default function CountdownBadge({ notice, bookmark, deadline: { daysLeft, today } }) {
  const { t } = useI18n();
  if (isSuspended(notice) || isNotSelected(bookmark)) return null;
  if (bookmark?.isApplied) return <NextStageBadge notice={notice} today={today} />;
  if (daysLeft === null) return null;
  const key = getStatus(notice, today) === 'OPEN' ? 'notice.countdown' : 'notice.countdownBeforeStart';
  return <Badge label={t(key, { countdown: formatCountdown(daysLeft) })} tone={tones.accent} />;
}
