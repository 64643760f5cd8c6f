import { useNavigation } from '@react-navigation/native';
import useHasProfile from '../../hooks/useHasProfile';
import useI18n from '../../hooks/useI18n';
import SettingRow from '../common/SettingRow';

export default function ProfileSettingRow() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const hasProfile = useHasProfile();
  return (
    <SettingRow
      title={t('profile.title')}
      subtitle={t(hasProfile ? 'profile.settingSaved' : 'profile.settingEmpty')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
