import { useState } from 'react';
import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import ActionButton from '../common/ActionButton';
import { isPdf, isSuperseded, listMainDocuments } from './attachments';
import AttachmentsSheet from './AttachmentsSheet';

/** Opens the notice's main document. Several documents, or a superseded one, are listed by name first. */
export default function DocumentButton({ notice, ...buttonProps }) {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const [isOpen, setIsOpen] = useState(false);
  const documents = listMainDocuments(notice);
  if (documents.length === 0) return null;
  const needsList = documents.length > 1 || isSuperseded(documents[0]);
  return (
    <>
      <ActionButton
        variant="outline"
        label={t(isPdf(documents[0]) ? 'files.noticePdf' : 'files.noticeFile')}
        onPress={() => (needsList ? setIsOpen(true) : openLink(documents[0].url))}
        {...buttonProps}
      />
      {isOpen && <AttachmentsSheet attachments={documents} onClose={() => setIsOpen(false)} />}
    </>
  );
}
