import {
  APPLICANT_GROUPS,
  DEFAULT_FILTERS,
  formatInteger,
  HOUSING_TYPES,
  REGION_CODES,
  STATUSES,
  toggleFilterValue,
} from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNoticeStore, useProfileStore, useStores } from '../../hooks/stores';
import useEligibilityStatus from '../../hooks/useEligibilityStatus';
import useI18n from '../../hooks/useI18n';
import useMatchingNotices from '../../hooks/useMatchingNotices';
import usePrecomputation from '../../hooks/usePrecomputation';
import { formatRegion } from '../../i18n/noticeText';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import SettingRow from '../common/SettingRow';
import ToggleSwitch from '../common/ToggleSwitch';
import DistrictSection from './DistrictSection';
import FilterSection from './FilterSection';

const buildOptions = (i18n) => ({
  types: HOUSING_TYPES.map((type) => [type, i18n.t(`housingType.${type}`)]),
  regions: REGION_CODES.map((code) => [code, formatRegion(i18n, code)]),
  statuses: STATUSES.map((status) => [status, i18n.t(`status.${status}`)]),
  groups: APPLICANT_GROUPS.map((group) => [group, i18n.t(`group.${group}`)]),
});

/** Edits a draft of the shared filters, which takes effect on Apply. */
export default function FilterSheet({ onClose }) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useNavigation();
  const stores = useStores();
  const { filters, updateFilters } = stores.filters.getState();
  const [draft, setDraft] = useState(filters);
  const hasProfile = useProfileStore((state) => state.profile !== null);
  const notices = useNoticeStore((state) => state.listedNotices);
  const deferredDraft = useDeferredValue(draft);
  const count = useMatchingNotices(notices, deferredDraft).length;
  usePrecomputation(useEligibilityStatus());
  const options = useMemo(() => buildOptions(i18n), [i18n]);
  const toggleValue = useCallback((name, value) => setDraft((current) => toggleFilterValue(current, name, value)), []);

  function applyDraft() {
    updateFilters(draft);
    onClose();
  }

  function openProfile() {
    applyDraft();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      updateFilters({ hideIneligible: stores.profile.getState().profile !== null });
    });
    navigation.navigate('Profile');
  }

  const renderSection = (name) => (
    <FilterSection
      title={t(`filters.${name}`)}
      name={name}
      options={options[name]}
      selectedValues={draft[name]}
      onToggle={toggleValue}
    />
  );

  const footer = (
    <>
      <ActionButton
        maxScale={BAR_TEXT_SCALE}
        variant="text"
        label={t('common.reset')}
        onPress={() => setDraft({ ...DEFAULT_FILTERS, sort: draft.sort })}
      />
      <ActionButton
        maxScale={BAR_TEXT_SCALE}
        label={t('filters.apply', { count, formattedCount: formatInteger(count) })}
        onPress={applyDraft}
        style={styles.apply}
      />
    </>
  );

  return (
    <BottomSheet title={t('filters.title')} footer={footer} onClose={onClose}>
      {renderSection('types')}
      {renderSection('regions')}
      {deferredDraft.regions.map((regionCode) => (
        <DistrictSection
          key={regionCode}
          regionCode={regionCode}
          selectedValues={draft.districts}
          onToggle={toggleValue}
        />
      ))}
      {renderSection('statuses')}
      {renderSection('groups')}
      {hasProfile ? (
        <SettingRow
          title={t('filters.hideIneligible')}
          subtitle={t('filters.hideIneligibleHint')}
          control={
            <ToggleSwitch
              label={t('filters.hideIneligible')}
              value={draft.hideIneligible}
              onValueChange={(hideIneligible) => setDraft({ ...draft, hideIneligible })}
            />
          }
        />
      ) : (
        <SettingRow
          title={t('filters.createProfile')}
          subtitle={t('filters.createProfileHint')}
          onPress={openProfile}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  apply: { flex: 1 },
});
