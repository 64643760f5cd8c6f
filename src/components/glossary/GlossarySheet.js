import { useState } from 'react';
import { View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { getTranslator } from '../../i18n';
import ActionButton from '../common/ActionButton';
import BottomSheet from '../common/BottomSheet';
import StyledText from '../common/StyledText';
import { GLOSSARY_TERMS, listNoticeTerms, listTermNameKeys } from './glossaryTerms';

/** One sentence for each term of `notice`, and on request for every other term. */
export default function GlossarySheet({ notice, onClose }) {
  const { t, locale } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const terms = [...new Set([...listNoticeTerms(notice), ...(isExpanded ? GLOSSARY_TERMS : [])])];

  // The agency's own text stays Korean, so other languages also show the Korean term.
  function formatName(term) {
    const keys = listTermNameKeys(term);
    return locale === 'ko' ? t(keys) : `${t(keys)} (${getTranslator('ko')(keys)})`;
  }

  return (
    <BottomSheet title={t('glossary.title')} onClose={onClose}>
      {terms.map((term) => (
        <View key={term} accessible>
          <StyledText variant="bodyStrong">{formatName(term)}</StyledText>
          <StyledText>{t(`glossary.definition.${term}`)}</StyledText>
        </View>
      ))}
      {!isExpanded && (
        <ActionButton variant="outline" label={t('glossary.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </BottomSheet>
  );
}
