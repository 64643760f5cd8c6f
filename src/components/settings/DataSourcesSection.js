import { SOURCES } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Card from '../common/Card';
import Section from '../common/Section';
import StyledText from '../common/StyledText';
import SourceRow from './SourceRow';

export default function DataSourcesSection() {
  const { t } = useI18n();
  return (
    <Section title={t('settings.sources.title')}>
      {SOURCES.map((source) => (
        <SourceRow key={source} source={source} />
      ))}
      <Card tone={tones.caution}>
        <StyledText variant="bodyStrong" color={tones.caution.text}>
          {t('settings.sources.notCoveredTitle')}
        </StyledText>
        <StyledText variant="detail" color={tones.caution.text}>
          {t('settings.sources.notCovered')}
        </StyledText>
      </Card>
    </Section>
  );
}
