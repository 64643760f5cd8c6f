import { filterUnitTypes, listOfferedGroups } from '@munpae/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useOfferSummary from '../../hooks/useOfferSummary';
import { spacing } from '../../theme';
import Chip from '../common/Chip';
import TextLink from '../common/TextLink';
import WrapRow from '../common/WrapRow';
import { listAttachments } from './attachments';
import AttachmentsLink from './AttachmentsLink';
import DocumentPageLink from './DocumentPageLink';
import HomeRow from './HomeRow';
import { collapseHomeRows, listHomeRows } from './homeRows';

const ALL_GROUPS = 'ALL';

const countTypes = (unitTypes) => unitTypes.filter(({ name }) => name).length || unitTypes.length;

const countEntries = (unitTypes) => unitTypes.length + unitTypes.flatMap(({ amounts }) => amounts).length;

const listPages = (rows) => [
  ...new Set(rows.flatMap(({ unitType }) => unitType?.amounts ?? []).flatMap(({ documentPage }) => documentPage ?? [])),
];

/** Returns `{ id, unitTypes }` for each of the user's groups that narrows the table, and then for ALL_GROUPS. */
function listFilters(notice, { groups, hasIncome }) {
  const allTypes = notice.unitTypes ?? [];
  const groupFilters = listOfferedGroups(notice, groups)
    .map((group) => ({ id: group, unitTypes: filterUnitTypes(notice, group, hasIncome) }))
    .filter(({ unitTypes }) => countEntries(unitTypes) < countEntries(allTypes));
  return [...groupFilters, { id: ALL_GROUPS, unitTypes: allTypes }];
}

/** The sites, unit types and plans. It starts collapsed to the first rows of the user's group. */
export default function HomeTable({ notice }) {
  const { t } = useI18n();
  const summary = useOfferSummary(notice);
  const [filterId, setFilterId] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const filters = listFilters(notice, summary);
  const filter = filters.find(({ id }) => id === filterId) ?? filters[0];
  const rows = listHomeRows(notice, filter.unitTypes, summary.offer?.siteName);
  if (rows.length === 0) return null;
  const collapsedRows = collapseHomeRows(rows);
  const isCollapsible = collapsedRows.length < rows.length;
  const visibleRows = isExpanded ? rows : collapsedRows;
  const pages = listPages(visibleRows);
  const plans = listAttachments(notice).filter(({ kind }) => kind === 'PLAN');

  function selectFilter(id) {
    setFilterId(id);
    setIsExpanded(true);
  }

  return (
    <>
      {filters.length > 1 && (
        <WrapRow role="radiogroup" aria-label={t('homes.filter')}>
          {filters.map(({ id, unitTypes }) => (
            <Chip
              key={id}
              role="radio"
              label={`${t(id === ALL_GROUPS ? 'homes.all' : `group.${id}`)} ${countTypes(unitTypes)}`}
              isSelected={id === filter.id}
              onPress={() => selectFilter(id)}
            />
          ))}
        </WrapRow>
      )}
      <View role="list" testID="home-rows" style={styles.rows}>
        {visibleRows.map((row, index) => (
          <HomeRow
            key={index}
            row={row}
            isDivided={row.kind === 'TYPE' && rows[index - 1]?.kind === 'TYPE'}
            isFiltered={filter.id !== ALL_GROUPS}
          />
        ))}
      </View>
      {(isCollapsible || plans.length > 0 || pages.length > 0) && (
        <WrapRow style={styles.links}>
          {isCollapsible && (
            <TextLink
              aria-expanded={isExpanded}
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded ? t('homes.showFewer') : t('homes.showMore', { count: rows.length - visibleRows.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <AttachmentsLink label={t('files.plans', { count: plans.length })} attachments={plans} />
          {pages.map((page) => (
            <DocumentPageLink key={page} notice={notice} page={page} />
          ))}
        </WrapRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  links: { justifyContent: 'space-between' },
});
