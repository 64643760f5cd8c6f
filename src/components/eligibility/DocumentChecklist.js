import { formatDate, isApplicationActive } from '@munpae/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useStores } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useEligibilityEvaluator from '../../hooks/useEligibilityEvaluator';
import useI18n from '../../hooks/useI18n';
import { colors, sizes, spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';
import Touchable from '../common/Touchable';

/** The usual documents of the programme and the user's category. Ticking one bookmarks the notice, which stores it. */
function DocumentChecklist({ notice }) {
  const { t, locale } = useI18n();
  const { bookmarks } = useStores();
  const bookmark = useBookmark(notice.id);
  const { today, getRules, getDocuments } = useEligibilityEvaluator();
  const [isOpenedByUser, setIsOpenedByUser] = useState(false);
  const documents = getDocuments(notice);
  if (documents.length === 0 || notice.withdrawn) return null;

  const checkedIds = bookmark?.checkedDocumentIds ?? [];
  const checkedCount = documents.filter(({ id }) => checkedIds.includes(id)).length;
  const isOpen = isOpenedByUser || checkedCount > 0 || (bookmark && isApplicationActive(bookmark));
  const notes = [
    t('eligibility.documents.issueDate', { date: formatDate(notice.postedAt, locale, today) }),
    getRules(notice)?.program.documentNote?.[locale],
    t('eligibility.documents.disclaimer'),
  ];

  function toggleDocument(id) {
    const checkedDocumentIds = checkedIds.includes(id)
      ? checkedIds.filter((otherId) => otherId !== id)
      : [...checkedIds, id];
    bookmarks.getState().addBookmark(notice, { checkedDocumentIds });
    setIsOpenedByUser(true);
    if (!bookmark) showToast({ message: t('eligibility.documents.bookmarked') });
  }

  function renderDocument({ id, label }) {
    const isChecked = checkedIds.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => toggleDocument(id)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? colors.primary : colors.controlBorder}
        />
        <StyledText style={styles.label}>{label[locale]}</StyledText>
      </Touchable>
    );
  }

  return (
    <Card
      role="group"
      aria-label={t('eligibility.documents.title')}
      title={t('eligibility.documents.title')}
      accessory={
        isOpen ? (
          <StyledText variant="detail">{`${checkedCount} / ${documents.length}`}</StyledText>
        ) : (
          <TextLink
            label={t('eligibility.documents.open', { documentCount: documents.length })}
            icon="chevron-down"
            onPress={() => setIsOpenedByUser(true)}
          />
        )
      }
    >
      {isOpen ? (
        <>
          <View>{documents.map(renderDocument)}</View>
          <StyledText variant="caption">{notes.filter(Boolean).join(' ')}</StyledText>
        </>
      ) : null}
    </Card>
  );
}

export default memo(DocumentChecklist);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
