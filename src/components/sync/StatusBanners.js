import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Banner from '../common/Banner';
import ReminderBanner from '../reminders/ReminderBanner';
import SyncFailureBanner from './SyncFailureBanner';
import StaleDataBanner from './StaleDataBanner';
import StorageBanner from './StorageBanner';

export default function StatusBanners() {
  const { t } = useI18n();
  const { config } = useServices();
  return (
    <>
      {config.isSampleData && <Banner icon="flask-outline" tone={tones.primary} message={t('notice.sampleData')} />}
      <SyncFailureBanner />
      <StaleDataBanner />
      <StorageBanner />
      <ReminderBanner />
    </>
  );
}
