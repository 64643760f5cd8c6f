import { isWebUrl } from '@munpae/domain';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import IconButton from '../../components/common/IconButton';
import LoadingPanel from '../../components/common/LoadingPanel';
import StackScreen from '../../components/common/StackScreen';
import StatePanel from '../../components/common/StatePanel';
import useBackButton from '../../hooks/useBackButton';
import useDialNumber from '../../hooks/useDialNumber';
import useI18n from '../../hooks/useI18n';
import useNotice from '../../hooks/useNotice';
import useOpenLink from '../../hooks/useOpenLink';
import { colors } from '../../theme';

// The WebView hands any address outside `originWhitelist` to the system, which would let a page open other apps.
// Listing every origin sends each request to `isRequestAllowed` instead.
const ALL_ORIGINS = ['*'];
const isRequestAllowed = ({ url }) => isWebUrl(url) || url === 'about:blank';

const PHONE_LINK = /^tel:\/*([\d+().-]+)$/i;

/** The agency's page in the in-app browser, on phones. */
export default function OriginalNoticeScreen({ navigation, route }) {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const notice = useNotice(route.params.noticeId);
  // A sync may replace the notice while its page is open.
  const [url] = useState(notice?.originalUrl);
  const [hasFailed, setHasFailed] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);
  const webViewRef = useRef(null);
  const dialNumber = useDialNumber();
  const showPreviousPage = useCallback(() => webViewRef.current.goBack(), []);
  useBackButton(canGoBack && !hasFailed ? showPreviousPage : null);
  const showFailure = () => setHasFailed(true);

  function reloadPage() {
    setCanGoBack(false);
    setHasFailed(false);
  }

  function handleRequest(request) {
    const [, phoneNumber] = PHONE_LINK.exec(request.url.replaceAll('%20', '')) ?? [];
    if (phoneNumber) dialNumber(phoneNumber);
    return isRequestAllowed(request);
  }

  // iOS cancels a download's navigation without a load or error event, so a first page that is a file never loads.
  function handleDownload({ nativeEvent }) {
    openLink(nativeEvent.downloadUrl);
    if (nativeEvent.downloadUrl === url) navigation.goBack();
  }

  const renderLoading = () => (
    <View style={styles.loading}>
      <LoadingPanel message={t('original.loading')} />
    </View>
  );

  return (
    <StackScreen
      title={t('original.title')}
      isScrollable={hasFailed}
      action={<IconButton icon="open-outline" label={t('original.openInBrowser')} onPress={() => openLink(url)} />}
    >
      {hasFailed ? (
        <StatePanel
          icon="cloud-offline-outline"
          title={t('original.failed')}
          message={t('original.failedHint')}
          actionLabel={t('common.retry')}
          onAction={reloadPage}
        />
      ) : (
        <WebView
          ref={webViewRef}
          testID="original-notice"
          source={{ uri: url }}
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={handleRequest}
          onNavigationStateChange={(page) => setCanGoBack(page.canGoBack)}
          allowsBackForwardNavigationGestures
          downloadingMessage={t('original.downloading')}
          lackPermissionToDownloadMessage={t('original.downloadInBrowser')}
          startInLoadingState
          renderLoading={renderLoading}
          onError={showFailure}
          onHttpError={showFailure}
          onContentProcessDidTerminate={showFailure}
          onRenderProcessGone={showFailure}
          onFileDownload={handleDownload}
          onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
