import { useState } from 'react';
import TextLink from '../common/TextLink';
import AttachmentsSheet from './AttachmentsSheet';

/** Opens a sheet that lists `attachments` by kind. Null if there are none. */
export default function AttachmentsLink({ label, attachments }) {
  const [isOpen, setIsOpen] = useState(false);
  if (attachments.length === 0) return null;
  return (
    <>
      <TextLink label={label} icon="chevron-forward" onPress={() => setIsOpen(true)} />
      {isOpen && <AttachmentsSheet attachments={attachments} onClose={() => setIsOpen(false)} />}
    </>
  );
}
