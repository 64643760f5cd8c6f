import { getUnseenChanges, toKoreaDate } from '@munpae/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBookmarkStore, useServices, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { isOrphan } from '../../stores/notices/noticeSet';
import { tones } from '../../theme';
import TextLink from '../common/TextLink';
import ChangeList from './ChangeList';

/** Returns the bookmark's `seenSnapshot` from before this visit, and marks each version that is on screen as seen. */
function usePreviousVisit(notice) {
  const { appState } = useServices();
  const { bookmarks } = useStores();
  const [seenSnapshot] = useState(() => bookmarks.getState().bookmarksById[notice.id]?.seenSnapshot);
  useFocusEffect(
    useCallback(() => {
      const markSeen = (isActive) => isActive && bookmarks.getState().markNoticeSeen(notice);
      markSeen(appState.isActive());
      return appState.subscribe(markSeen);
    }, [appState, bookmarks, notice]),
  );
  return seenSnapshot;
}

function NoticeChanges({ notice }) {
  const { t } = useI18n();
  const seenSnapshot = usePreviousVisit(notice);
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  const { isCorrected, correctedAt, correctionReason, updatedAt } = notice;

  const unseen = getUnseenChanges(seenSnapshot, notice);
  if (unseen) {
    const hasNewDate = correctedAt && correctedAt !== seenSnapshot.correctedAt;
    const updateDate = isOrphan(notice) ? null : toKoreaDate(Date.parse(updatedAt));
    return (
      <ChangeList
        notice={notice}
        title={t('changes.unseenTitle')}
        tone={tones.caution}
        changedAt={hasNewDate ? correctedAt : updateDate}
        dateChanges={unseen.dateChanges}
        reason={unseen.isCorrected ? correctionReason : null}
      />
    );
  }

  const history = { notice, changedAt: correctedAt, dateChanges: notice.dateChanges ?? [], reason: correctionReason };
  if (history.dateChanges.length === 0 && !isCorrected && !correctionReason) return null;
  if (!seenSnapshot) return <ChangeList title={t('changes.title')} tone={tones.caution} {...history} />;
  return isHistoryVisible ? (
    <ChangeList title={t('changes.historyTitle')} {...history} />
  ) : (
    <TextLink icon="chevron-down" label={t('changes.showHistory')} onPress={() => setIsHistoryVisible(true)} />
  );
}

/** What changed since the user last looked at a bookmarked notice; for any other, the agency's corrections. */
export default function ChangesCard({ notice }) {
  const isLoading = useBookmarkStore((state) => state.loadStatus === 'LOADING');
  return isLoading ? null : <NoticeChanges key={notice.id} notice={notice} />;
}
