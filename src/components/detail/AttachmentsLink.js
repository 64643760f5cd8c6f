import { useState } from 'react';
import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import { colors, sizes, spacing, surfaces } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Icon from '../common/Icon';
import Section from '../common/Section';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';
import Touchable from '../common/Touchable';

const KINDS = ['NOTICE', 'PLAN', 'FORM', 'OTHER'];

function AttachmentsSheet({ attachments, onClose }) {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const renderAttachment = ({ name, url }, index) => (
    <Touchable key={index} role="link" onPress={() => openLink(url)} style={styles.attachment}>
      <StyledText style={styles.name}>{name}</StyledText>
      <Icon name="open-outline" size={sizes.iconSmall} color={colors.primary} />
    </Touchable>
  );
  return (
    <BottomSheet title={t('files.title')} onClose={onClose}>
      {KINDS.map((kind) => {
        const members = attachments.filter((attachment) => attachment.kind === kind);
        return (
          members.length > 0 && (
            <Section key={kind} title={t(`files.kind.${kind}`)}>
              {members.map(renderAttachment)}
            </Section>
          )
        );
      })}
      <StyledText variant="caption">{t('files.hint')}</StyledText>
    </BottomSheet>
  );
}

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

const styles = StyleSheet.create({
  attachment: { ...surfaces.card, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
