import useI18n from '../../hooks/useI18n';
import BulletList from '../common/BulletList';
import Card from '../common/Card';
import IconRow from '../common/IconRow';
import EligibilityCheck from './EligibilityCheck';
import StandardLimits from './StandardLimits';

/** Who may apply: the notice's groups and own lines, the user's result, and the programme's limits. */
export default function EligibilitySection({ notice }) {
  const { t } = useI18n();
  const groups = notice.applicantGroups.map((group) => t(`group.${group}`, group)).join(', ');
  return (
    <>
      {groups || notice.eligibility.length > 0 ? (
        <Card title={t('detail.eligibility')}>
          {groups ? <IconRow icon="people-outline" variant="bodyStrong" text={groups} /> : null}
          <BulletList lines={notice.eligibility} />
        </Card>
      ) : null}
      <EligibilityCheck notice={notice} />
      <StandardLimits notice={notice} />
    </>
  );
}
