import { useNavigation } from '@react-navigation/native';
import { useProfileStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import SettingRow from '../common/SettingRow';

export default function ProfileSettingRow() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const hasProfile = useProfileStore((state) => state.profile !== null);
  return (
    <SettingRow
      title={t('profile.title')}
      subtitle={t(hasProfile ? 'profile.settingSaved' : 'profile.settingEmpty')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
