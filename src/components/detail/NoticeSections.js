import { memo, useCallback, useDeferredValue, useRef } from 'react';
import useBookmark from '../../hooks/useBookmark';
import useDeadline from '../../hooks/useDeadline';
import ApplicationCard from '../application/ApplicationCard';
import ChangesCard from '../changes/ChangesCard';
import DocumentChecklist from '../eligibility/DocumentChecklist';
import EligibilitySection from '../eligibility/EligibilitySection';
import { listAttachments } from './attachments';
import CautionsCard from './CautionsCard';
import ContactCard from './ContactCard';
import FactCard from './FactCard';
import { hasHomeDetails } from './homeRows';
import HomesCard from './HomesCard';
import MethodsCard from './MethodsCard';
import NoticeHero from './NoticeHero';
import ScheduleCard from './ScheduleCard';
import SectionScrollView from './SectionScrollView';
import SourceNote from './SourceNote';

/** Renders content that starts below the first screen in a transition after it. */
function DeferredContent({ children }) {
  return useDeferredValue(true, false) && children;
}

/** The summary card's sections. Each is hidden when the notice has no data for it. */
function NoticeSections({ notice, onHeroHiddenChange }) {
  const bookmark = useBookmark(notice.id);
  const deadline = useDeadline(notice, bookmark);
  const scrollRef = useRef(null);
  const showEligibility = useCallback(() => scrollRef.current?.scrollToSection('eligibility'), []);
  const hasMethods = notice.applicationMethods?.length > 0 || listAttachments(notice).length > 0;
  const checklist = <DocumentChecklist notice={notice} />;

  const header = (
    <>
      <NoticeHero notice={notice} bookmark={bookmark} deadline={deadline} />
      <FactCard notice={notice} onShowEligibility={showEligibility} />
    </>
  );
  const sections = {
    schedule: (
      <>
        <ChangesCard notice={notice} />
        <ScheduleCard notice={notice} deadline={deadline} />
        <ApplicationCard notice={notice} />
      </>
    ),
    ...(hasHomeDetails(notice) && {
      homes: (
        <DeferredContent>
          <HomesCard notice={notice} />
        </DeferredContent>
      ),
    }),
    eligibility: (
      <DeferredContent>
        <EligibilitySection notice={notice} onAnswerSave={showEligibility} />
        {!hasMethods && checklist}
      </DeferredContent>
    ),
    ...(hasMethods && {
      methods: (
        <DeferredContent>
          <MethodsCard notice={notice} deadline={deadline} />
          {checklist}
        </DeferredContent>
      ),
    }),
    [notice.cautions.length > 0 || notice.contact ? 'cautions' : 'source']: (
      <DeferredContent>
        <CautionsCard notice={notice} />
        <ContactCard notice={notice} />
        <SourceNote notice={notice} />
      </DeferredContent>
    ),
  };
  return (
    <SectionScrollView ref={scrollRef} header={header} sections={sections} onHeaderHiddenChange={onHeroHiddenChange} />
  );
}

export default memo(NoticeSections);
