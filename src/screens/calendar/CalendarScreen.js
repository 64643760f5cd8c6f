import { StyleSheet, View } from 'react-native';
import MonthAgenda from '../../components/calendar/MonthAgenda';
import IconButton from '../../components/common/IconButton';
import TabHeader from '../../components/common/TabHeader';
import FilterButton from '../../components/filters/FilterButton';
import StatusBanners from '../../components/sync/StatusBanners';
import useI18n from '../../hooks/useI18n';
import { selectCalendarFilters } from '../../stores/filterStore';

export default function CalendarScreen({ navigation }) {
  const { t } = useI18n();
  const actions = (
    <>
      <FilterButton variant="header" selectFilters={selectCalendarFilters} />
      <IconButton
        variant="header"
        icon="settings-outline"
        label={t('calendar.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <View style={styles.screen}>
      <TabHeader eyebrow={t('app.name')} title={t('calendar.title')} action={actions} />
      <StatusBanners />
      <MonthAgenda />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
