import { isWebUrl, OUTCOMES } from '@munpae/domain';
import { useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useOpenLink from '../../hooks/useOpenLink';
import ActionButton from '../common/ActionButton';
import Chip from '../common/Chip';
import StyledText from '../common/StyledText';
import WrapRow from '../common/WrapRow';

/** Links to the published results of `stageKind`, SHORTLIST or WINNERS, and records the user's outcome. */
export default function ResultSection({ notice: { id, resultsUrl, originalUrl }, bookmark, stageKind }) {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const { updateBookmark } = useStores().bookmarks.getState();
  const { [stageKind]: outcome, ...otherOutcomes } = bookmark.outcomes;
  const url = resultsUrl ?? originalUrl;
  const title = t(`applied.result.${stageKind}`);

  const toggleOutcome = (value) =>
    updateBookmark(id, { outcomes: value === outcome ? otherOutcomes : { ...otherOutcomes, [stageKind]: value } });

  return (
    <>
      <StyledText variant="bodyStrong">{title}</StyledText>
      {isWebUrl(url) && (
        <ActionButton
          role="link"
          variant="outline"
          icon="open-outline"
          label={t(resultsUrl ? 'applied.result.open' : 'applied.result.openOriginal')}
          onPress={() => openLink(url)}
        />
      )}
      <WrapRow role="radiogroup" aria-label={title}>
        {OUTCOMES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`applied.outcome.${stageKind}.${value}`)}
            isSelected={value === outcome}
            onPress={() => toggleOutcome(value)}
          />
        ))}
      </WrapRow>
      {outcome === 'NOT_SELECTED' && <StyledText variant="detail">{t('applied.result.movedToPast')}</StyledText>}
    </>
  );
}
