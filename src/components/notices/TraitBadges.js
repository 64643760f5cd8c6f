import { listTraits } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import ChangeBadge from '../changes/ChangeBadge';
import Badge from '../common/Badge';

export default function TraitBadges({ notice }) {
  const { t } = useI18n();
  return (
    <>
      {listTraits(notice).map((trait) => (
        <Badge key={trait} label={t(`trait.${trait}`)} />
      ))}
      <ChangeBadge notice={notice} />
    </>
  );
}
