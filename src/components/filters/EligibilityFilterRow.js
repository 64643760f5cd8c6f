import { useStore } from 'zustand';
import useEligibilityStatus from '../../hooks/useEligibilityStatus';
import useI18n from '../../hooks/useI18n';
import SettingRow from '../common/SettingRow';
import ToggleSwitch from '../common/ToggleSwitch';

/** The draft's `hideIneligible` switch or, without a profile, the way to create one. */
export default function EligibilityFilterRow({ draftStore, onCreateProfile }) {
  const { t } = useI18n();
  const isSelected = useStore(draftStore, (draft) => draft.hideIneligible);
  const getEligibilityStatus = useEligibilityStatus();
  if (!getEligibilityStatus) {
    return (
      <SettingRow
        title={t('filters.createProfile')}
        subtitle={t('filters.createProfileHint')}
        onPress={onCreateProfile}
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
          value={isSelected}
          onValueChange={(hideIneligible) => draftStore.setState({ hideIneligible })}
        />
      }
    />
  );
}
