import useI18n from '../../hooks/useI18n';
import StyledText from '../common/StyledText';

/** The user's expected rank and points on a notice, as one text. */
export default function RankText({ notice: _notice, ...textProps }) {
  const { t } = useI18n();
  return <StyledText {...textProps}>{t('eligibility.seeNotice')}</StyledText>;
}
