import useI18n from '../../hooks/useI18n';
import Card from '../common/Card';
import StyledText from '../common/StyledText';

export default function SourceCard({ source }) {
  const { t } = useI18n();
  return (
    <Card title={t('detail.source')}>
      <StyledText variant="bodyStrong">{t(`source.${source}`, source)}</StyledText>
      <StyledText variant="detail">{t('detail.originalGoverns')}</StyledText>
    </Card>
  );
}
