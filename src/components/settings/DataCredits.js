import { StyleSheet, View } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatSourceName } from '../../i18n/sourceText';
import { listSources } from '../../stores/freshness';
import { spacing } from '../../theme';
import BulletList from '../common/BulletList';
import Card from '../common/Card';
import Section from '../common/Section';
import StyledText from '../common/StyledText';

/** The header of the licence list. */
export default function DataCredits() {
  const { t } = useI18n();
  const meta = useNoticeStore((state) => state.meta);
  const sources =
    listSources(meta)
      .map((source) => formatSourceName(t, source))
      .join(', ') || t('licenses.agencies');
  return (
    <View style={styles.header}>
      <Section title={t('licenses.data')}>
        <Card>
          <BulletList lines={[t('licenses.notices', { sources }), t('licenses.districts'), t('licenses.holidays')]} />
          <StyledText variant="detail">{t('licenses.independence')}</StyledText>
        </Card>
      </Section>
      <StyledText role="heading" aria-level={2} variant="button">
        {t('licenses.software')}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
