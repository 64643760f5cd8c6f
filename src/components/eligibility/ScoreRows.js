import { findNextQuestion } from '@munpae/domain';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { spacing, surfaces } from '../../theme';
import StyledText from '../common/StyledText';
import TextLink from '../common/TextLink';
import ValueRow from '../common/ValueRow';
import InlineQuestion from '../profile/InlineQuestion';
import { addQualifier, formatPoints, formatScore } from './scoreText';

/** The expected rank, stage and points. They open to show each item's share, and a question that narrows a range. */
export default function ScoreRows({ scores, profile, today, onAnswerSave }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const [isExpanded, setIsExpanded] = useState(false);
  const missingFields = scores.flatMap(({ fields }) => fields);
  const question = findNextQuestion(missingFields, profile, today);
  const hasLaterRank = scores.some(({ table, max }) => table.kind === 'RANK' && max > 1);
  const hasDetails = question || hasLaterRank || scores.some(({ table }) => table.items || table.note);
  const collapsedLabel = question ? t('eligibility.score.narrow') : t('eligibility.score.expand');

  return (
    <View style={styles.scores}>
      {scores.map((score, index) => (
        <Fragment key={index}>
          <ValueRow
            label={addQualifier(i18n, t(`eligibility.score.label.${score.table.kind}`), score.table)}
            value={formatScore(i18n, score, { hasTierLabel: true })}
            valueVariant="bodyStrong"
          />
          {isExpanded &&
            score.items?.map((item) => (
              <ValueRow
                key={item.label.en}
                variant="detail"
                label={item.label[locale]}
                value={formatPoints(i18n, item)}
                style={styles.item}
              />
            ))}
          {isExpanded && score.table.note ? (
            <StyledText variant="caption">{score.table.note[locale]}</StyledText>
          ) : null}
        </Fragment>
      ))}
      {isExpanded && hasLaterRank && <StyledText variant="caption">{t('eligibility.score.laterRank')}</StyledText>}
      {isExpanded && question ? (
        <InlineQuestion question={question} onSave={onAnswerSave} heading={t('eligibility.score.question')} />
      ) : null}
      {hasDetails ? (
        <TextLink
          aria-expanded={isExpanded}
          label={isExpanded ? t('eligibility.score.collapse') : collapsedLabel}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scores: { ...surfaces.dividedRow, gap: spacing.xs },
  item: { paddingLeft: spacing.md },
  link: { alignSelf: 'flex-start' },
});
