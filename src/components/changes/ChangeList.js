import { formatDate, formatWindowLabel, isValidDate, sortDateChanges } from '@munpae/domain';
import { useState } from 'react';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import useI18n from '../../hooks/useI18n';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';
import ValueRow from '../common/ValueRow';

const COLLAPSED_ROW_COUNT = 3;

/** A card of `dateChanges`, the user's own deadline first, with the agency's `reason` and the date of the change. */
export default function ChangeList({ notice, title, tone, changedAt, dateChanges, reason }) {
  const { t, locale } = useI18n();
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  const [isExpanded, setIsExpanded] = useState(false);
  const formatValue = (value) => (isValidDate(value) ? formatDate(value, locale, deadline.today) : value);
  const color = tone?.text;

  const changes = sortDateChanges(dateChanges, { notice, deadline, isApplied: bookmark?.isApplied });
  const isCollapsed = !isExpanded && changes.length > COLLAPSED_ROW_COUNT + 1;
  const date = changedAt && (
    <StyledText variant="caption" color={color}>
      {t('changes.changedAt', { date: formatValue(changedAt) })}
    </StyledText>
  );
  return (
    <Card testID="changes-card" title={title} accessory={date} tone={tone}>
      {(isCollapsed ? changes.slice(0, COLLAPSED_ROW_COUNT) : changes).map((change, index) => (
        <ValueRow
          key={index}
          label={t(`changes.field.${change.field}`, { label: formatWindowLabel(change.label, locale) })}
          value={t('changes.fromTo', { previous: formatValue(change.previous), current: formatValue(change.current) })}
          variant={change.isOwn ? 'bodyStrong' : 'body'}
          color={color}
        />
      ))}
      {isCollapsed && (
        <TextLink
          icon="chevron-down"
          label={t('changes.showAll', { count: changes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {reason ? <StyledText color={color}>{t('changes.reason', { reason })}</StyledText> : null}
      {changes.length === 0 && !reason && <StyledText color={color}>{t('changes.unspecified')}</StyledText>}
    </Card>
  );
}
