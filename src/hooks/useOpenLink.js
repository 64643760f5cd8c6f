import { showToast } from '../feedback/toast';
import { useServices } from './stores';
import useI18n from './useI18n';

/** Returns a function that opens an http or https URL in the system's browser, which unlike a WebView can download. */
export default function useOpenLink() {
  const { t } = useI18n();
  const { links } = useServices();
  return async (url) => {
    const isOpened = await links.openExternalUrl(url);
    if (!isOpened) showToast({ message: t('detail.linkFailed') });
    return isOpened;
  };
}
