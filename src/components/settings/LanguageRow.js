import { useSettingsStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { LANGUAGES } from '../../stores/settingsStore';
import Chip from '../common/Chip';
import SettingRow from '../common/SettingRow';
import WrapRow from '../common/WrapRow';

export default function LanguageRow() {
  const { t } = useI18n();
  const selectedLanguage = useSettingsStore((state) => state.language);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <SettingRow title={t('settings.language.title')}>
      <WrapRow role="radiogroup" aria-label={t('settings.language.title')}>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            role="radio"
            label={t(`settings.language.${language}`)}
            isSelected={language === selectedLanguage}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </WrapRow>
    </SettingRow>
  );
}
