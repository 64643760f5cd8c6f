import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatGroups, formatUnits, joinTexts } from '../../i18n/noticeText';
import { formatExactArea, listAmountLines, splitTypeName } from '../../i18n/offerText';
import { colors, radius, spacing, staticPosition, surfaces } from '../../theme';
import IconRow from '../common/IconRow';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';

const coversAllGroups = (unitType) =>
  unitType && [unitType, ...unitType.amounts].every(({ applicantGroups }) => !applicantGroups?.length);

function formatTitle(i18n, { kind, name, unitType }) {
  if (kind === 'SUMMARY') return i18n.t('homes.all');
  const { typeName, qualifier } = kind === 'TYPE' ? splitTypeName(i18n, name) : { typeName: name };
  return joinTexts([typeName, qualifier ?? formatGroups(i18n, unitType?.applicantGroups ?? [])]);
}

/**
 * One `HomeRow` of `listHomeRows`, with its exact amounts. `isDivided` draws a rule above it. In a table that
 * `isFiltered` to one group, a site's amounts say that they cover every group.
 */
export default function HomeRow({ row, isDivided, isFiltered }) {
  const i18n = useI18n();
  const { kind, name, address, unitType } = row;
  if (kind === 'LOCATION') {
    return (
      <View role="listitem">
        <IconRow icon="location-outline" text={[name, address].filter(Boolean).join('\n')} />
      </View>
    );
  }
  const title = formatTitle(i18n, row);
  const scope = isFiltered && kind !== 'TYPE' && coversAllGroups(unitType) && i18n.t('homes.allGroups');
  const size =
    unitType && joinTexts([formatExactArea(i18n, unitType), unitType.units && formatUnits(i18n, unitType.units)]);
  return (
    <View role="listitem" style={[styles.row, kind !== 'TYPE' && styles.site, isDivided && styles.divided]}>
      {size ? <ValueRow label={title} value={size} variant="bodyStrong" valueVariant="detail" /> : null}
      {!size && title ? <StyledText variant="bodyStrong">{title}</StyledText> : null}
      {address ? (
        <StyledText variant="caption" selectable>
          {address}
        </StyledText>
      ) : null}
      {listAmountLines(i18n, unitType?.amounts ?? []).map(({ label, value }, index) => (
        <ValueRow key={index} label={joinTexts([scope, label])} value={value} variant="detail" valueVariant="label" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...staticPosition, gap: spacing.xs / 2, paddingHorizontal: spacing.sm },
  divided: surfaces.dividedRow,
  site: { paddingVertical: spacing.sm, borderRadius: radius.small, backgroundColor: colors.page },
});
