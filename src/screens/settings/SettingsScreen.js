import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import ProfileSettingRow from '../../components/eligibility/ProfileSettingRow';
import StatusBanners from '../../components/sync/StatusBanners';
import ReminderSettings from '../../components/reminders/ReminderSettings';
import AboutSection from '../../components/settings/AboutSection';
import ClearBookmarksRow from '../../components/settings/ClearBookmarksRow';
import DataSourcesSection from '../../components/settings/DataSourcesSection';
import LanguageRow from '../../components/settings/LanguageRow';
import LocationRow from '../../components/settings/LocationRow';
import useI18n from '../../hooks/useI18n';

export default function SettingsScreen() {
  const { t } = useI18n();
  return (
    <StackScreen title={t('settings.title')} banner={<StatusBanners />}>
      <ReminderSettings />
      <Section title={t('settings.general')}>
        <ProfileSettingRow />
        <LocationRow />
        <LanguageRow />
        <ClearBookmarksRow />
      </Section>
      <DataSourcesSection />
      <AboutSection />
    </StackScreen>
  );
}
