import { StyleSheet } from 'react-native';
import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import { colors, sizes, spacing, surfaces, tones } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Icon from '../common/Icon';
import IconRow from '../common/IconRow';
import Section from '../common/Section';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';
import { isSuperseded } from './attachments';

const KINDS = ['NOTICE', 'PLAN', 'FORM', 'OTHER'];

export default function AttachmentsSheet({ attachments, onClose }) {
  const { t } = useI18n();
  const openLink = useOpenLink();

  async function openAttachment(url) {
    // The sheet would cover the toast that reports the failure.
    if (!(await openLink(url))) onClose();
  }

  const renderAttachment = ({ name, url }, index) => (
    <Touchable key={index} role="link" onPress={() => openAttachment(url)} style={styles.attachment}>
      <StyledText style={styles.name}>{name}</StyledText>
      <Icon name="open-outline" size={sizes.iconSmall} color={colors.primary} />
    </Touchable>
  );
  return (
    <BottomSheet title={t('files.title')} onClose={onClose}>
      {attachments.some(isSuperseded) && (
        <IconRow icon="alert-circle-outline" variant="label" color={tones.caution.text} text={t('files.superseded')} />
      )}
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

const styles = StyleSheet.create({
  attachment: { ...surfaces.card, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
