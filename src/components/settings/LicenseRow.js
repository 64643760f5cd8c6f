import { useState } from 'react';
import BottomSheet from '../common/BottomSheet';
import SettingRow from '../common/SettingRow';
import StyledText from '../common/StyledText';

/** `text` is empty for a package that ships no licence file. */
export default function LicenseRow({ name, license, text }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow title={name} subtitle={license} onPress={text ? () => setIsOpen(true) : undefined} />
      {isOpen && (
        <BottomSheet title={name} onClose={() => setIsOpen(false)}>
          <StyledText selectable tabIndex={0} variant="detail">
            {text}
          </StyledText>
        </BottomSheet>
      )}
    </>
  );
}
