import { formatDate, formatWindowLabel, isValidDate } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';

/** Which dates a correction moved, and the agency's reason. */
export default function ChangesCard({ notice: { dateChanges = [], isCorrected, correctionReason }, today }) {
  const { t, locale } = useI18n();
  if (dateChanges.length === 0 && !isCorrected && !correctionReason) return null;
  const formatValue = (value) => (isValidDate(value) ? formatDate(value, locale, today) : value);
  const color = tones.caution.text;
  return (
    <Card title={t('changes.title')} tone={tones.caution}>
      {dateChanges.map(({ field, label, previous, current }, index) => (
        <ValueRow
          key={index}
          label={t(`changes.field.${field}`, { label: formatWindowLabel(label, locale) })}
          value={t('changes.fromTo', { previous: formatValue(previous), current: formatValue(current) })}
          valueVariant="bodyStrong"
          color={color}
        />
      ))}
      {correctionReason ? (
        <StyledText color={color}>{t('changes.reason', { reason: correctionReason })}</StyledText>
      ) : null}
      {dateChanges.length === 0 && !correctionReason && (
        <StyledText color={color}>{t('changes.unspecified')}</StyledText>
      )}
    </Card>
  );
}
