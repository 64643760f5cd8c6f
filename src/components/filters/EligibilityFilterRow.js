import useHasProfile from '../../hooks/useHasProfile';
import useI18n from '../../hooks/useI18n';
import SettingRow from '../common/SettingRow';
import ToggleSwitch from '../common/ToggleSwitch';

/** The `hideIneligible` switch or, without a profile, the way to create one. */
export default function EligibilityFilterRow({ filters, onToggle, onCreateProfile }) {
  const { t } = useI18n();
  const hasProfile = useHasProfile();
  if (!hasProfile) {
    return (
      <SettingRow
        title={t('filters.createProfile')}
        subtitle={t('filters.createProfileHint')}
        onPress={() => onCreateProfile('hideIneligible')}
      />
    );
  }
  return (
    <SettingRow
      title={t('filters.hideIneligible')}
      subtitle={t('filters.hideIneligibleHint')}
      control={
        <ToggleSwitch
          label={t('filters.hideIneligible')}
          value={filters.hideIneligible}
          onValueChange={() => onToggle('hideIneligible', true)}
        />
      }
    />
  );
}
