import { formatCompactKrw } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { formatRange, formatUnits } from '../../i18n/noticeText';
import Card from '../common/Card';
import StyledText from '../common/StyledText';

function listFacts(i18n, { units, areaMinM2, areaMaxM2, priceMinKrw, depositMinKrw }) {
  const { t, locale } = i18n;
  // Korean unit types are named by the whole part of their area: 84.98 m² is an "84".
  const area = formatRange(i18n, [areaMinM2, areaMaxM2], Math.floor);
  const amountKrw = priceMinKrw ?? depositMinKrw;
  return [
    [t('detail.units'), units && formatUnits(i18n, units)],
    [t('detail.area'), area && `${area}m²`],
    [
      t(priceMinKrw ? 'detail.price' : 'detail.deposit'),
      amountKrw && t('detail.compactAmountFrom', { amount: formatCompactKrw(amountKrw, locale) }),
    ],
  ].filter(([, value]) => value);
}

export default function FactStrip({ notice }) {
  const facts = listFacts(useI18n(), notice);
  if (facts.length === 0) return null;
  return (
    <Card style={styles.strip}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <StyledText variant="amount">{value}</StyledText>
          <StyledText variant="caption">{label}</StyledText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});
