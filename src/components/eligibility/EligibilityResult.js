import { findFurtherCategory, findNextQuestion } from '@munpae/domain';
import useEligibilityEvaluator from '../../hooks/useEligibilityEvaluator';
import useI18n from '../../hooks/useI18n';
import { tones } from '../../theme';
import StyledText from '../common/StyledText';
import InlineQuestion from '../profile/InlineQuestion';
import CategoryReasons from './CategoryReasons';
import ReasonRow from './ReasonRow';
import ScoreRows from './ScoreRows';

/** The reasons of the user's category, what a review depends on, and the expected rank and points. */
export default function EligibilityResult({ notice, hasClosed, onAnswerSave }) {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const { profile, today, getRules, getResult, getScores } = useEligibilityEvaluator();
  const { reasons, categories, ownResult, pendingResult, missingFields } = getResult(notice);
  const textContext = { ...i18n, notice, ruleSet: getRules(notice)?.ruleSet };
  const scores = getScores(notice);
  const question = !hasClosed && findNextQuestion(missingFields, profile, today);
  const further = notice.tenure === 'SALE' && !hasClosed && findFurtherCategory(getResult(notice));
  const furtherQuestion = further && findNextQuestion(further.missingFields, profile, today);
  const otherResult = pendingResult !== ownResult && pendingResult;
  const otherText = otherResult && t('eligibility.dependsOnCategory', { category: otherResult.category.label[locale] });

  return (
    <>
      {hasClosed && ownResult ? <StyledText variant="detail">{t('eligibility.closed')}</StyledText> : null}
      {reasons[0]?.kind === 'NOTICE' && (
        <StyledText variant="detail" color={tones.caution.text}>
          {t(`eligibility.cause.${reasons[0].cause}`)}
        </StyledText>
      )}
      {ownResult && <CategoryReasons result={ownResult} hasHeading={categories.length > 1} textContext={textContext} />}
      {otherResult && !question ? (
        <>
          <StyledText variant="label">{otherText}</StyledText>
          {otherResult.reasons
            .filter(({ outcome }) => outcome === 'REVIEW')
            .map((reason, index) => (
              <ReasonRow key={index} reason={reason} textContext={textContext} />
            ))}
        </>
      ) : null}
      {question ? (
        <InlineQuestion
          question={question}
          onSave={onAnswerSave}
          heading={otherText || t('eligibility.dependsOnAnswer')}
        />
      ) : null}
      {furtherQuestion ? (
        <InlineQuestion
          question={furtherQuestion}
          onSave={onAnswerSave}
          heading={t('eligibility.furtherCategory', { category: further.category.label[locale] })}
        />
      ) : null}
      {scores.length > 0 && !question && (
        <ScoreRows scores={scores} profile={profile} today={today} onAnswerSave={onAnswerSave} />
      )}
    </>
  );
}
