import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatUnits, joinTexts } from '../../i18n/noticeText';
import { formatExactArea, formatTypeName, listAmountLines } from '../../i18n/offerText';
import { colors, radius, spacing, staticPosition } from '../../theme';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';

/** One `HomeRow` of `listHomeRows`, with its exact amounts. */
export default function HomeRow({ row: { isSite, name, address, unitType } }) {
  const i18n = useI18n();
  const title = isSite || !name ? name : formatTypeName(i18n, name);
  const details =
    unitType &&
    joinTexts([
      formatExactArea(i18n, unitType),
      unitType.units && formatUnits(i18n, unitType.units),
      unitType.applicantGroups.map((group) => i18n.t(`group.${group}`)).join(', '),
    ]);
  return (
    <View role="listitem" style={[styles.row, isSite && styles.site]}>
      {title || details ? (
        <StyledText variant="detail">
          {title ? <StyledText variant="bodyStrong">{`${title}  `}</StyledText> : null}
          {details}
        </StyledText>
      ) : null}
      {address ? (
        <StyledText variant="caption" selectable>
          {address}
        </StyledText>
      ) : null}
      {listAmountLines(i18n, unitType?.amounts ?? []).map(({ label, value }, index) => (
        <ValueRow key={index} label={label} value={value} variant="detail" valueVariant="label" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...staticPosition, gap: spacing.xs / 2, paddingHorizontal: spacing.sm },
  site: { paddingVertical: spacing.sm, borderRadius: radius.small, backgroundColor: colors.page },
});
