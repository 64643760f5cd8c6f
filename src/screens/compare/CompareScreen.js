import { formatDate, hasWinnersDateConflict, MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@munpae/domain';
import { useShallow } from 'zustand/react/shallow';
import Card from '../../components/common/Card';
import LoadingPanel from '../../components/common/LoadingPanel';
import StackScreen from '../../components/common/StackScreen';
import StatePanel from '../../components/common/StatePanel';
import StyledText from '../../components/common/StyledText';
import ActionButton from '../../components/common/ActionButton';
import ComparisonTable from '../../components/compare/ComparisonTable';
import ShareButton from '../../components/detail/ShareButton';
import StatusBanners from '../../components/sync/StatusBanners';
import { useClockStore, useNoticeStore } from '../../hooks/stores';
import useHasProfile from '../../hooks/useHasProfile';
import useI18n from '../../hooks/useI18n';
import { findNotice } from '../../stores/selectors';
import { tones } from '../../theme';

// Two ids resolve to one notice after a merge.
const selectNotices = (state, noticeIds) =>
  [...new Set(noticeIds.map((id) => findNotice(state, id)))].filter(Boolean).slice(0, MAX_COMPARED_COUNT);

export default function CompareScreen({ navigation, route }) {
  const { t, locale } = useI18n();
  const notices = useNoticeStore(useShallow((state) => selectNotices(state, route.params?.noticeIds ?? [])));
  const isCacheLoading = useNoticeStore((state) => state.isCacheLoading);
  const hasProfile = useHasProfile();
  const today = useClockStore((state) => state.today);
  const title = t('compare.title');

  if (notices.length < MIN_COMPARED_COUNT) {
    return (
      <StackScreen title={title}>
        {isCacheLoading ? (
          <LoadingPanel message={t('common.loading')} />
        ) : (
          <StatePanel
            icon="git-compare-outline"
            title={t('compare.empty')}
            message={t('compare.emptyHint')}
            actionLabel={t('compare.openBookmarks')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Bookmarks' })}
          />
        )}
      </StackScreen>
    );
  }

  const conflictDate = notices.find((notice) => hasWinnersDateConflict(notice, notices))?.winnersAt;
  return (
    <StackScreen title={title} action={<ShareButton title={title} notices={notices} />} banner={<StatusBanners />}>
      {conflictDate && (
        <Card title={t('compare.conflictTitle')} tone={tones.caution}>
          <StyledText color={tones.caution.text}>
            {t('compare.conflict', { date: formatDate(conflictDate, locale, today) })}
          </StyledText>
        </Card>
      )}
      <ComparisonTable notices={notices} />
      {!hasProfile && (
        <ActionButton
          variant="outline"
          label={t('compare.addProfile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </StackScreen>
  );
}
