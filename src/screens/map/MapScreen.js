import { StyleSheet, View } from 'react-native';
import FilterButton from '../../components/filters/FilterButton';
import Banner from '../../components/common/Banner';
import TabHeader from '../../components/common/TabHeader';
import MapContent from '../../components/map/MapContent';
import useUserLocation from '../../components/map/useUserLocation';
import StatusBanners from '../../components/sync/StatusBanners';
import { showToast } from '../../feedback/toast';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';

const LOCATION_OFF_STATUSES = ['DENIED', 'UNDETERMINED', 'UNAVAILABLE'];

export default function MapScreen() {
  const { t } = useI18n();
  const { links } = useServices();
  const location = useUserLocation();
  const { status } = location;

  async function handleLocate() {
    location.requestCentering();
    // After a refusal only the system settings can grant the permission.
    if (status === 'DENIED' && links.canOpenSystemSettings) {
      links.openSystemSettings();
      return;
    }
    const nextStatus = await location.locateUser();
    if (nextStatus === 'UNAVAILABLE') showToast({ message: t('map.location.unavailable') });
    if (nextStatus === 'ABROAD') showToast({ message: t('map.location.abroad') });
    if (nextStatus === 'DENIED' && status === 'DENIED') showToast({ message: t('map.location.browserHint') });
  }

  return (
    <View style={styles.screen}>
      <TabHeader title={t('tabs.Map')} action={<FilterButton variant="header" />} />
      <StatusBanners />
      {LOCATION_OFF_STATUSES.includes(status) && (
        <Banner
          icon="navigate-outline"
          tone={tones.primary}
          message={t('map.location.enable')}
          onPress={handleLocate}
        />
      )}
      {status === 'ABROAD' && <Banner icon="earth-outline" tone={tones.primary} message={t('map.location.abroad')} />}
      <MapContent location={location} onLocate={handleLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
