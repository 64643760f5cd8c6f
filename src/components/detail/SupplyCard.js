import { formatKrw } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { formatRange, formatUnits } from '../../i18n/noticeText';
import Card from '../common/Card';
import ValueRow from '../common/ValueRow';

function listRows(i18n, notice) {
  const { t, locale } = i18n;
  const { units, areaMinM2, areaMaxM2, priceMinKrw, priceMaxKrw, depositMinKrw, monthlyRentMinKrw } = notice;
  const formatMinimum = (amountKrw) => amountKrw && t('detail.amountFrom', { amount: formatKrw(amountKrw, locale) });
  const area = formatRange(i18n, [areaMinM2, areaMaxM2], (value) => Math.floor(value * 100 + 1e-6) / 100);
  const priceRange = formatRange(i18n, [priceMinKrw, priceMaxKrw], (amountKrw) => formatKrw(amountKrw, locale));
  return [
    [t('detail.units'), units && formatUnits(i18n, units)],
    [t('detail.area'), area && `${area}m²`],
    [t('detail.price'), priceMaxKrw ? priceRange : formatMinimum(priceMinKrw)],
    [t('detail.deposit'), formatMinimum(depositMinKrw)],
    [t('detail.rent'), formatMinimum(monthlyRentMinKrw)],
  ].filter(([, value]) => value);
}

export default function SupplyCard({ notice }) {
  const i18n = useI18n();
  const rows = listRows(i18n, notice);
  if (rows.length === 0) return null;
  return (
    <Card title={i18n.t('detail.supply')}>
      {rows.map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} valueVariant="bodyStrong" />
      ))}
    </Card>
  );
}
