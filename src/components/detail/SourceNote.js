import { StyleSheet, View } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useNoticeStore, useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatSourceName } from '../../i18n/sourceText';
import { spacing } from '../../theme';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';
import WrapRow from '../common/WrapRow';

/** The source's name and, where the operator has set an address, the link that reports wrong information. */
export default function SourceNote({ notice }) {
  const { t } = useI18n();
  const { links } = useServices();
  const address = useNoticeStore((state) => state.meta?.reportEmail);
  const { id, title, source, originalUrl, updatedAt } = notice;

  async function composeReport() {
    const subject = t('report.subject', { title });
    const body = t('report.body', { id, title, originalUrl, updatedAt });
    if (!(await links.composeMail({ address, subject, body }))) showToast({ message: t('report.failed', { address }) });
  }

  return (
    <View style={styles.note}>
      <WrapRow style={styles.header}>
        <StyledText variant="label">{t('detail.source', { name: formatSourceName(t, source) })}</StyledText>
        {address ? <TextLink label={t('report.action')} icon="mail-outline" onPress={composeReport} /> : null}
      </WrapRow>
      <StyledText variant="caption">{t('detail.originalGoverns')}</StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md },
  header: { justifyContent: 'space-between' },
});
