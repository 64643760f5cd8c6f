import { showToast } from '../../feedback/toast';
import { useNoticeStore, useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';

/** The source's name and, where the operator has set an address, the link that reports wrong information. */
export default function SourceCard({ notice }) {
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
    <Card title={t('detail.source')} accessory={<StyledText>{t(`source.${source}`, source)}</StyledText>}>
      <StyledText variant="caption">{t('detail.originalGoverns')}</StyledText>
      {address ? <TextLink label={t('report.action')} icon="mail-outline" onPress={composeReport} /> : null}
    </Card>
  );
}
