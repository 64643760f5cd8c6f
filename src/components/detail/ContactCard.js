import useDialNumber from '../../hooks/useDialNumber';
import useI18n from '../../hooks/useI18n';
import Card from '../common/Card';
import TextLink from '../common/TextLink';
import DocumentPageLink from './DocumentPageLink';

export default function ContactCard({ notice }) {
  const { t } = useI18n();
  const dialNumber = useDialNumber();
  const { contact } = notice;
  if (!contact) return null;
  const callButton = (
    <TextLink
      aria-label={t('detail.call', { number: contact })}
      label={contact}
      icon="call-outline"
      onPress={() => dialNumber(contact)}
    />
  );
  return (
    <Card title={t('detail.contact')} accessory={callButton}>
      <DocumentPageLink notice={notice} page={notice.document?.pages.contact} />
    </Card>
  );
}
