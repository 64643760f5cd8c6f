import { countDaysBetween, formatCountdown, getNextStage, getStageDueDate } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

/** D-n to the deadline of `useDeadline`, or to the next stage once the user has applied. */
export default function CountdownBadge({ notice, deadline: { daysLeft, today }, isApplied }) {
  const { t } = useI18n();
  if (notice.withdrawn) return null;
  if (!isApplied) return daysLeft === null ? null : <Badge label={formatCountdown(daysLeft)} tone={tones.accent} />;
  const stage = getNextStage(notice, today);
  if (!stage) return null;
  const countdown = formatCountdown(countDaysBetween(today, getStageDueDate(stage)));
  return <Badge label={`${t(`stage.${stage.kind}`)} ${countdown}`} tone={tones.accent} />;
}
