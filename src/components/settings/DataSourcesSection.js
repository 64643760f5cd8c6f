import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatSourceName } from '../../i18n/sourceText';
import { listSources } from '../../stores/freshness';
import { tones } from '../../theme';
import Card from '../common/Card';
import Section from '../common/Section';
import StyledText from '../common/StyledText';
import SourceRow from './SourceRow';

export default function DataSourcesSection() {
  const { t } = useI18n();
  const sources = listSources(useNoticeStore((state) => state.meta));
  const inactiveNames = Object.keys(t('source', { returnObjects: true }))
    .filter((source) => !sources.includes(source))
    .map((source) => formatSourceName(t, source));
  return (
    <Section title={t('settings.sources.title')}>
      {sources.length === 0 && <StyledText variant="detail">{t('settings.sources.unknown')}</StyledText>}
      {sources.map((source) => (
        <SourceRow key={source} source={source} />
      ))}
      <Card tone={tones.caution}>
        <StyledText variant="bodyStrong" color={tones.caution.text}>
          {t('settings.sources.notCoveredTitle')}
        </StyledText>
        {sources.length > 0 && inactiveNames.length > 0 && (
          <StyledText variant="detail" color={tones.caution.text}>
            {t('settings.sources.inactive', { sources: inactiveNames.join(', ') })}
          </StyledText>
        )}
        <StyledText variant="detail" color={tones.caution.text}>
          {t('settings.sources.notCovered')}
        </StyledText>
      </Card>
    </Section>
  );
}
