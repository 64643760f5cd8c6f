import { isWebUrl } from '@munpae/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/stores';
import useDialNumber from '../../hooks/useDialNumber';
import useI18n from '../../hooks/useI18n';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import BookmarkButton from '../notices/BookmarkButton';

export default function DetailActions({ notice }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { links } = useServices();
  const dialNumber = useDialNumber();
  const { id, contact, originalUrl } = notice;

  function openOriginal() {
    if (links.hasInAppBrowser) navigation.navigate('OriginalNotice', { noticeId: id });
    else links.openExternalUrl(originalUrl);
  }

  return (
    <>
      <BookmarkButton notice={notice} />
      {contact ? (
        <IconButton
          variant="outline"
          icon="call-outline"
          label={t('detail.call', { number: contact })}
          onPress={() => dialNumber(contact)}
        />
      ) : null}
      {isWebUrl(originalUrl) && (
        <ActionButton
          label={t('detail.viewOriginal')}
          maxScale={BAR_TEXT_SCALE}
          onPress={openOriginal}
          style={styles.original}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  original: { flex: 1 },
});
