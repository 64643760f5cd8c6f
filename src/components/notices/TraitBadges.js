import { listTraits } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import Badge from '../common/Badge';

export default function TraitBadges({ notice }) {
  const { t } = useI18n();
  return (
    <>
      {listTraits(notice).map((trait) => (
        <Badge key={trait} label={t(`trait.${trait}`)} />
      ))}
      {notice.dateChanges?.length > 0 && <Badge label={t('notice.datesChanged')} tone={tones.caution} />}
    </>
  );
}
