import { DEFAULT_FILTERS, FILTER_OPTIONS, toggleFilterValue } from '@munpae/domain';
import { useCallback, useMemo, useState } from 'react';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useProfileFilter from '../../hooks/useProfileFilter';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import ApplyButton from './ApplyButton';
import DistrictSection from './DistrictSection';
import EligibilityFilterRow from './EligibilityFilterRow';
import FilterSection from './FilterSection';
import QuickFilterChips from './QuickFilterChips';

const { regions: REGION_OPTIONS, ...LIST_OPTIONS } = FILTER_OPTIONS;

/** The sections under the regions, in display order. */
const SECTION_OPTIONS = {
  ...LIST_OPTIONS,
  maxDepositKrw: [5e6, 1e7, 3e7, 5e7, 1e8, 2e8],
  maxMonthlyRentKrw: [1e5, 2e5, 3e5, 5e5],
  maxPriceKrw: [3e8, 4e8, 5e8, 7e8],
};

const HINT_KEYS = {
  maxDepositKrw: 'filters.rentalBudgetHint',
  maxPriceKrw: 'filters.saleBudgetHint',
};

/** Edits a draft of the shared filters, which takes effect on Apply. It shows those that `selectFilters` picks. */
export default function FilterSheet({ selectFilters, isRegionOnly = false, onClose }) {
  const { t } = useI18n();
  const openProfile = useProfileFilter();
  const { filters: initialFilters, updateFilters } = useStores().filters.getState();
  const [draft, setDraft] = useState(initialFilters);
  const filters = useMemo(() => selectFilters(draft), [selectFilters, draft]);
  const toggleValue = useCallback((name, value) => setDraft((current) => toggleFilterValue(current, name, value)), []);

  function applyDraft() {
    updateFilters(draft);
    onClose();
  }

  function createProfile(filterName) {
    applyDraft();
    openProfile(filterName);
  }

  const renderSection = ([name, options]) =>
    name in filters && (
      <FilterSection
        key={name}
        title={t(`filters.${name}`)}
        hint={HINT_KEYS[name] && t(HINT_KEYS[name])}
        name={name}
        options={options}
        selection={filters[name]}
        onToggle={toggleValue}
      />
    );

  const regionSections = [
    renderSection(['regions', REGION_OPTIONS]),
    ...filters.regions.map((code) => (
      <DistrictSection key={code} regionCode={code} selection={filters.districts} onToggle={toggleValue} />
    )),
  ];

  const footer = (
    <>
      <ActionButton
        maxScale={BAR_TEXT_SCALE}
        variant="text"
        label={t('common.reset')}
        onPress={() => setDraft({ ...DEFAULT_FILTERS, sort: draft.sort })}
      />
      <ApplyButton filters={filters} onPress={applyDraft} />
    </>
  );

  return (
    <BottomSheet title={t(isRegionOnly ? 'filters.regionTitle' : 'filters.title')} footer={footer} onClose={onClose}>
      {isRegionOnly ? (
        regionSections
      ) : (
        <>
          <QuickFilterChips filters={filters} onToggle={toggleValue} onCreateProfile={createProfile} />
          {regionSections}
          {Object.entries(SECTION_OPTIONS).map(renderSection)}
          <EligibilityFilterRow filters={filters} onToggle={toggleValue} onCreateProfile={createProfile} />
        </>
      )}
    </BottomSheet>
  );
}
