import { HOUSING_TYPES, parseDistrictKey } from '@munpae/domain';
import { ScrollView, StyleSheet } from 'react-native';
import { useFilterStore, useProfileStore, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatRegion } from '../../i18n/noticeText';
import { spacing } from '../../theme';
import FilterChip from '../filters/FilterChip';
import Chip from '../common/Chip';

const ROW_PROPS = { horizontal: true, showsHorizontalScrollIndicator: false };

/** The housing-type chips, and a removable chip for each other filter that applies to the Calendar. */
export default function FilterChipBar() {
  const i18n = useI18n();
  const { t } = i18n;
  const { toggleFilter, updateFilters } = useStores().filters.getState();
  const { types, regions, districts, groups, hideIneligible } = useFilterStore((state) => state.filters);
  const hasProfile = useProfileStore((state) => state.profile !== null);

  const removableFilters = [
    ...regions.map((code) => [formatRegion(i18n, code), () => toggleFilter('regions', code)]),
    ...districts.map((key) => [parseDistrictKey(key).name, () => toggleFilter('districts', key)]),
    ...groups.map((group) => [t(`group.${group}`), () => toggleFilter('groups', group)]),
  ];
  if (hideIneligible && hasProfile) {
    removableFilters.push([t('filters.hideIneligible'), () => updateFilters({ hideIneligible: false })]);
  }

  return (
    <>
      <ScrollView {...ROW_PROPS} style={styles.bar} contentContainerStyle={styles.chips}>
        <Chip label={t('filters.all')} isSelected={types.length === 0} onPress={() => updateFilters({ types: [] })} />
        {HOUSING_TYPES.map((type) => (
          <FilterChip
            key={type}
            name="types"
            value={type}
            label={t(`housingType.${type}`)}
            isSelected={types.includes(type)}
            onToggle={toggleFilter}
          />
        ))}
      </ScrollView>
      {removableFilters.length > 0 && (
        <ScrollView {...ROW_PROPS} style={styles.bar} contentContainerStyle={styles.chips}>
          {removableFilters.map(([label, removeFilter], index) => (
            <Chip
              key={index}
              role="button"
              isSelected
              label={label}
              aria-label={t('filters.remove', { label })}
              trailingIcon="close"
              onPress={removeFilter}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.md, marginBottom: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
