import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import TextLink from '../common/TextLink';

/** Cites the `page` of the notice's PDF that a value was read from, and opens the file. Null without a `page`. */
export default function DocumentPageLink({ notice, page, style }) {
  const { t } = useI18n();
  const openLink = useOpenLink();
  if (!page) return null;
  const url = notice.document?.url ? `${notice.document.url}#page=${page}` : notice.originalUrl;
  return (
    <TextLink role="link" label={t('detail.documentPage', { page })} onPress={() => openLink(url)} style={style} />
  );
}
