import useI18n from '../../hooks/useI18n';
import BulletList from '../common/BulletList';
import Card from '../common/Card';
import IconRow from '../common/IconRow';

/** The applicant groups and the notice's own eligibility lines. */
export default function EligibilityCard({ notice: { applicantGroups, eligibility } }) {
  const { t } = useI18n();
  if (applicantGroups.length === 0 && eligibility.length === 0) return null;
  const groups = applicantGroups.map((group) => t(`group.${group}`, group)).join(', ');
  return (
    <Card title={t('detail.eligibility')}>
      {groups ? <IconRow icon="people-outline" variant="bodyStrong" text={groups} /> : null}
      {eligibility.length > 0 && <BulletList lines={eligibility} />}
    </Card>
  );
}
