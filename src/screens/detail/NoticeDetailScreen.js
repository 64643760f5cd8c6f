import StackScreen from '../../components/common/StackScreen';
import DetailActions from '../../components/detail/DetailActions';
import NoticeLoader from '../../components/detail/NoticeLoader';
import NoticeSections from '../../components/detail/NoticeSections';
import ShareButton from '../../components/detail/ShareButton';
import StatusBanners from '../../components/sync/StatusBanners';
import useI18n from '../../hooks/useI18n';
import useNotice from '../../hooks/useNotice';

export default function NoticeDetailScreen({ route }) {
  const { t } = useI18n();
  const { noticeId } = route.params;
  const notice = useNotice(noticeId);
  // A link or a notification can replace `noticeId` while this screen is open; the key resets its scroll and state.
  return (
    <StackScreen
      key={noticeId}
      title={t('detail.title')}
      action={notice && <ShareButton notice={notice} />}
      banner={<StatusBanners />}
      footer={notice && <DetailActions notice={notice} />}
    >
      {notice ? <NoticeSections notice={notice} /> : <NoticeLoader noticeId={noticeId} />}
    </StackScreen>
  );
}
