import { useState } from 'react';
import { StyleSheet } from 'react-native';
import StackScreen from '../../components/common/StackScreen';
import DetailActions from '../../components/detail/DetailActions';
import NoticeLoader from '../../components/detail/NoticeLoader';
import NoticeSections from '../../components/detail/NoticeSections';
import ShareButton from '../../components/detail/ShareButton';
import GlossaryButton from '../../components/glossary/GlossaryButton';
import StatusBanners from '../../components/sync/StatusBanners';
import useI18n from '../../hooks/useI18n';
import useNotice from '../../hooks/useNotice';
import useWholeNotice from '../../hooks/useWholeNotice';
import { sizes } from '../../theme';

function NoticeDetail({ noticeId }) {
  const { t } = useI18n();
  const notice = useNotice(noticeId);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  useWholeNotice(notice);
  if (!notice) {
    return (
      <StackScreen title={t('detail.title')} banner={<StatusBanners />}>
        <NoticeLoader noticeId={noticeId} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={isHeroHidden ? notice.title : t('detail.title')}
      titleLineCount={isHeroHidden ? 1 : undefined}
      titleStyle={!isHeroHidden && styles.centeredTitle}
      action={
        <>
          <GlossaryButton notice={notice} />
          <ShareButton title={notice.title} notices={[notice]} />
        </>
      }
      banner={<StatusBanners />}
      footer={<DetailActions notice={notice} />}
      isScrollable={false}
    >
      <NoticeSections notice={notice} onHeroHiddenChange={setIsHeroHidden} />
    </StackScreen>
  );
}

export default function NoticeDetailScreen({ route }) {
  const { noticeId } = route.params;
  // A link or a notification can replace `noticeId` while this screen is open; the key resets its scroll and state.
  return <NoticeDetail key={noticeId} noticeId={noticeId} />;
}

const styles = StyleSheet.create({
  // The header has one button on the left and two on the right.
  centeredTitle: { marginLeft: sizes.touchTarget },
});
