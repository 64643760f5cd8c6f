import { useState } from 'react';
import useI18n from '../../hooks/useI18n';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';
import TextLink from '../common/TextLink';
import GlossarySheet from './GlossarySheet';

/** Opens the glossary of `notice`. With `label` it is accent text for a navy panel, and otherwise an icon. */
export default function GlossaryButton({ notice, label }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = { icon: 'help-circle-outline', onPress: () => setIsOpen(true) };
  return (
    <>
      {label ? (
        <TextLink label={label} aria-label={t('glossary.explain', { label })} color={colors.accent} {...buttonProps} />
      ) : (
        <IconButton label={t('glossary.title')} {...buttonProps} />
      )}
      {isOpen && <GlossarySheet notice={notice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
