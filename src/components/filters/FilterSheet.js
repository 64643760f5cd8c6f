import { APPLICANT_GROUPS, DEFAULT_FILTERS, HOUSING_TYPES, REGION_CODES, STATUSES } from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { createStore } from 'zustand';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatRegion } from '../../i18n/noticeText';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import ApplyButton from './ApplyButton';
import DistrictSections from './DistrictSections';
import EligibilityFilterRow from './EligibilityFilterRow';
import FilterSection from './FilterSection';

const buildOptions = (i18n) => ({
  types: HOUSING_TYPES.map((type) => [type, i18n.t(`housingType.${type}`)]),
  regions: REGION_CODES.map((code) => [code, formatRegion(i18n, code)]),
  statuses: STATUSES.map((status) => [status, i18n.t(`status.${status}`)]),
  groups: APPLICANT_GROUPS.map((group) => [group, i18n.t(`group.${group}`)]),
});

/** Edits a draft of the shared filters, which takes effect on Apply. */
function FilterSheet({ onClose }) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useNavigation();
  const stores = useStores();
  const { filters, updateFilters } = stores.filters.getState();
  // Each control subscribes to its part of the draft, so a tap does not re-render the sheet.
  const [draftStore] = useState(() => createStore(() => filters));
  const options = buildOptions(i18n);

  function applyDraft() {
    updateFilters(draftStore.getState());
    // Unmounting the sheet inside the tap's own task would make that a long task.
    setTimeout(onClose);
  }

  function openProfile() {
    updateFilters(draftStore.getState());
    onClose();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      updateFilters({ hideIneligible: stores.profile.getState().profile !== null });
    });
    navigation.navigate('Profile');
  }

  const renderSection = (name) => (
    <FilterSection title={t(`filters.${name}`)} name={name} options={options[name]} draftStore={draftStore} />
  );

  const footer = (
    <>
      <ActionButton
        maxScale={BAR_TEXT_SCALE}
        variant="text"
        label={t('common.reset')}
        onPress={() => draftStore.setState(({ sort }) => ({ ...DEFAULT_FILTERS, sort }))}
      />
      <ApplyButton draftStore={draftStore} onPress={applyDraft} />
    </>
  );

  return (
    <BottomSheet title={t('filters.title')} footer={footer} onClose={onClose}>
      {renderSection('types')}
      {renderSection('regions')}
      <DistrictSections draftStore={draftStore} />
      {renderSection('statuses')}
      {renderSection('groups')}
      <EligibilityFilterRow draftStore={draftStore} onCreateProfile={openProfile} />
    </BottomSheet>
  );
}

export default memo(FilterSheet);
