import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import BulletList from '../common/BulletList';
import Card from '../common/Card';

export default function CautionsCard({ notice: { cautions } }) {
  const { t } = useI18n();
  if (cautions.length === 0) return null;
  return (
    <Card title={t('detail.cautions')} tone={tones.caution}>
      <BulletList lines={cautions} color={tones.caution.text} />
    </Card>
  );
}
