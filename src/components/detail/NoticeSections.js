import { useDeferredValue } from 'react';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import BulletList from '../common/BulletList';
import Card from '../common/Card';
import CalendarExportButton from '../calendarExport/CalendarExportButton';
import EligibilityCheck from '../eligibility/EligibilityCheck';
import StandardLimits from '../eligibility/StandardLimits';
import ReminderControls from '../reminders/ReminderControls';
import ApplicationCard from '../application/ApplicationCard';
import ChangesCard from '../changes/ChangesCard';
import ContactCard from './ContactCard';
import EligibilityCard from './EligibilityCard';
import FactStrip from './FactStrip';
import NoticeHero from './NoticeHero';
import ScheduleCard from './ScheduleCard';
import SitesCard from './SitesCard';
import SourceCard from './SourceCard';
import SupplyCard from './SupplyCard';

/** The summary card's sections. Each is hidden when the notice has no data for it. */
export default function NoticeSections({ notice }) {
  const { t } = useI18n();
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  // The screen opens with the sections that fit on it.
  const isFirstRender = useDeferredValue(false, true);
  return (
    <>
      <NoticeHero notice={notice} bookmark={bookmark} deadline={deadline} />
      <FactStrip notice={notice} />
      <ReminderControls notice={notice} />
      <ScheduleCard notice={notice} ownWindowId={bookmark?.isWindowConfirmed && deadline.windowId} />
      <ChangesCard notice={notice} today={deadline.today} />
      <CalendarExportButton notices={[notice]} />
      <ApplicationCard notice={notice} bookmark={bookmark} today={deadline.today} />
      <EligibilityCard notice={notice} />
      {!isFirstRender && (
        <>
          <EligibilityCheck notice={notice} />
          <StandardLimits notice={notice} />
          <SupplyCard notice={notice} />
          <SitesCard notice={notice} />
          {notice.cautions.length > 0 && (
            <Card title={t('detail.cautions')} tone={tones.caution}>
              <BulletList lines={notice.cautions} color={tones.caution.text} />
            </Card>
          )}
          {notice.contact ? <ContactCard contact={notice.contact} /> : null}
          <SourceCard source={notice.source} />
        </>
      )}
    </>
  );
}
