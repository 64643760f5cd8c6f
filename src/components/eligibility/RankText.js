import useEligibilityEvaluator from '../../hooks/useEligibilityEvaluator';
import useI18n from '../../hooks/useI18n';
import { joinTexts } from '../../i18n/noticeText';
import StyledText from '../common/StyledText';
import { addQualifier, formatScore } from './scoreText';

/** The user's expected rank and points on a notice, as one text. */
export default function RankText({ notice, ...textProps }) {
  const i18n = useI18n();
  const { profile, getScores } = useEligibilityEvaluator();
  const text =
    profile && joinTexts(getScores(notice).map((score) => addQualifier(i18n, formatScore(i18n, score), score.table)));
  return <StyledText {...textProps}>{text || i18n.t('eligibility.seeNotice')}</StyledText>;
}
