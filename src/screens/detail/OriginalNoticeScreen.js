import { isWebUrl } from '@munpae/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import IconButton from '../../components/common/IconButton';
import LoadingPanel from '../../components/common/LoadingPanel';
import StackScreen from '../../components/common/StackScreen';
import StatePanel from '../../components/common/StatePanel';
import { useServices } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useNotice from '../../hooks/useNotice';
import { colors } from '../../theme';

// The WebView hands any address outside `originWhitelist` to the system, which would let a page open other apps.
// Listing every origin sends each request to `isRequestAllowed` instead.
const ALL_ORIGINS = ['*'];
const isRequestAllowed = ({ url }) => isWebUrl(url) || url === 'about:blank';

/** The agency's page in the in-app browser, on phones. */
export default function OriginalNoticeScreen({ route }) {
  const { t } = useI18n();
  const { links } = useServices();
  const notice = useNotice(route.params.noticeId);
  // A sync may replace the notice while its page is open.
  const [url] = useState(notice?.originalUrl);
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = () => setHasFailed(true);

  const renderLoading = () => (
    <View style={styles.loading}>
      <LoadingPanel message={t('original.loading')} />
    </View>
  );

  return (
    <StackScreen
      title={t('original.title')}
      isScrollable={hasFailed}
      action={
        <IconButton
          icon="open-outline"
          label={t('original.openInBrowser')}
          onPress={() => links.openExternalUrl(url)}
        />
      }
    >
      {hasFailed ? (
        <StatePanel
          icon="cloud-offline-outline"
          title={t('original.failed')}
          message={t('original.failedHint')}
          actionLabel={t('common.retry')}
          onAction={() => setHasFailed(false)}
        />
      ) : (
        <WebView
          testID="original-notice"
          source={{ uri: url }}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={isRequestAllowed}
          startInLoadingState
          renderLoading={renderLoading}
          onError={showFailure}
          onHttpError={showFailure}
          onContentProcessDidTerminate={showFailure}
          onRenderProcessGone={showFailure}
          onFileDownload={({ nativeEvent }) => links.openExternalUrl(nativeEvent.downloadUrl)}
          onOpenWindow={({ nativeEvent }) => links.openExternalUrl(nativeEvent.targetUrl)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
