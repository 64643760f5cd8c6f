import { isWebUrl } from '@munpae/domain';

/** Returns the link actions that every platform has. Each resolves to whether the link was opened. */
export function createLinkActions({ openUrl, mapSearchPrefix, logger }) {
  const tryOpenUrl = (url) =>
    openUrl(url).then(
      () => true,
      (error) => {
        logger.logError('Opening a link failed', error);
        return false;
      },
    );
  return {
    dialNumber: (number) => tryOpenUrl(`tel:${number.replace(/[^\d+]/g, '')}`),
    composeMail: ({ address, subject, body }) =>
      tryOpenUrl(
        `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}`,
      ),
    openMapSearch: (address) => tryOpenUrl(mapSearchPrefix + encodeURIComponent(address)),
    openExternalUrl: async (url) => isWebUrl(url) && tryOpenUrl(url),
  };
}
