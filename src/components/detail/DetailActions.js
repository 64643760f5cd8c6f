import { isWebUrl } from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import { BAR_TEXT_SCALE, spacing } from '../../theme';
import ActionButton from '../common/ActionButton';
import BookmarkButton from '../notices/BookmarkButton';
import DocumentButton from './DocumentButton';

export default function DetailActions({ notice }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { links } = useServices();
  const openLink = useOpenLink();

  function openOriginal() {
    if (links.hasInAppBrowser) navigation.navigate('OriginalNotice', { noticeId: notice.id });
    else openLink(notice.originalUrl);
  }

  return (
    <>
      <BookmarkButton notice={notice} />
      <DocumentButton notice={notice} maxScale={BAR_TEXT_SCALE} style={styles.button} />
      {isWebUrl(notice.originalUrl) && (
        <ActionButton
          label={t('detail.viewOriginal')}
          maxScale={BAR_TEXT_SCALE}
          onPress={openOriginal}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
