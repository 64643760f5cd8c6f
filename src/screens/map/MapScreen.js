import TabHeader from '../../components/common/TabHeader';
import useI18n from '../../hooks/useI18n';

export default function MapScreen() {
  const { t } = useI18n();
  return <TabHeader title={t('tabs.Map')} />;
}
