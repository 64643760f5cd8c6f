import useDialNumber from '../../hooks/useDialNumber';
import useI18n from '../../hooks/useI18n';
import ActionButton from '../common/ActionButton';
import Card from '../common/Card';

export default function ContactCard({ contact }) {
  const { t } = useI18n();
  const dialNumber = useDialNumber();
  return (
    <Card title={t('detail.contact')}>
      <ActionButton variant="outline" icon="call-outline" label={contact} onPress={() => dialNumber(contact)} />
    </Card>
  );
}
