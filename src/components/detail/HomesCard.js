import { formatKrw, listOffers } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { formatUnits, joinTexts } from '../../i18n/noticeText';
import { formatAreaRange } from '../../i18n/offerText';
import BulletList from '../common/BulletList';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';
import { BOUND_FIELDS } from './homeRows';
import HomeTable from './HomeTable';

/** The supply summary, the unit types with their amounts, and the lease terms. */
export default function HomesCard({ notice }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const { units, areaMinM2, areaMaxM2, leaseTerms } = notice;
  const supply = joinTexts([units && formatUnits(i18n, units), formatAreaRange(i18n, [areaMinM2, areaMaxM2])]);
  const boundFields = listOffers(notice).length > 0 ? [] : BOUND_FIELDS.filter((field) => notice[field]);
  return (
    <Card
      title={t(notice.tenure === 'SALE' ? 'homes.saleTitle' : 'homes.rentalTitle')}
      accessory={supply ? <StyledText variant="detail">{supply}</StyledText> : null}
    >
      <HomeTable notice={notice} />
      {boundFields.map((field) => (
        <ValueRow
          key={field}
          label={t(`homes.${field}`)}
          value={formatKrw(notice[field], locale)}
          valueVariant="bodyStrong"
        />
      ))}
      {boundFields.includes('depositMinKrw') && boundFields.includes('monthlyRentMinKrw') && (
        <StyledText variant="caption">{t('homes.separateMinima')}</StyledText>
      )}
      {leaseTerms?.length > 0 && <BulletList lines={leaseTerms} />}
    </Card>
  );
}
