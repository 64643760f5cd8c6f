import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import BulletList from '../common/BulletList';
import Section from '../common/Section';
import SettingRow from '../common/SettingRow';
import StyledText from '../common/StyledText';
import DiagnosticsRow from './DiagnosticsRow';

const PRIVACY_TOPICS = ['account', 'device', 'server', 'map'];

export default function AboutSection() {
  const { t } = useI18n();
  const { config } = useServices();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.about')}>
      <SettingRow title={t('settings.privacy.title')}>
        <BulletList lines={PRIVACY_TOPICS.map((topic) => t(`settings.privacy.${topic}`))} />
      </SettingRow>
      <SettingRow
        title={t('licenses.title')}
        subtitle={t('licenses.subtitle')}
        onPress={() => navigation.navigate('Licenses')}
      />
      <DiagnosticsRow />
      <SettingRow title={t('settings.version')} control={<StyledText>{config.version}</StyledText>} />
    </Section>
  );
}
