import { getNextStage, getResultStageKind, isApplicationActive, isPastBookmark } from '@munpae/domain';
import { useClockStore, useStores } from '../../hooks/stores';
import useBookmark from '../../hooks/useBookmark';
import useI18n from '../../hooks/useI18n';
import { formatPeriod } from '../../i18n/scheduleText';
import { tones } from '../../theme';
import IconRow from '../common/IconRow';
import SettingRow from '../common/SettingRow';
import StyledText from '../common/StyledText';
import ToggleSwitch from '../common/ToggleSwitch';
import ValueRow from '../common/ValueRow';
import FollowUpReminders from './FollowUpReminders';
import ResultSection from './ResultSection';

function NextStage({ notice, today }) {
  const i18n = useI18n();
  const { t } = i18n;
  const stage = notice.isPostponed ? null : getNextStage(notice, today);
  const areDocumentsPending = !notice.documentEnd || notice.documentEnd >= today;
  return (
    <>
      {stage ? (
        <ValueRow
          label={t('applied.nextStage', { stage: t(`stage.${stage.kind}`) })}
          value={formatPeriod(i18n, stage, today)}
          variant="bodyStrong"
        />
      ) : (
        <StyledText>{t('applied.noNextStage')}</StyledText>
      )}
      {areDocumentsPending && (
        <IconRow
          icon="alert-circle-outline"
          color={tones.caution.text}
          text={t(notice.documentEnd ? 'applied.documentWarning' : 'applied.documentDatesUnknown')}
        />
      )}
    </>
  );
}

/** "I applied", and then the next stage, its reminders and the result. Hidden until applications can have opened. */
export default function ApplicationCard({ notice }) {
  const { t } = useI18n();
  const { bookmarks, reminders, settings } = useStores();
  const bookmark = useBookmark(notice.id);
  const today = useClockStore((state) => state.today);
  const isApplied = Boolean(bookmark?.isApplied);
  if (notice.withdrawn || (!isApplied && (notice.isPostponed || today < notice.applyStart))) return null;

  /** Saves `patch`, and asks for the notification permission if it has turned the follow-up reminders on. */
  function saveChoices(patch) {
    bookmarks.getState().addBookmark(notice, patch);
    const saved = bookmarks.getState().bookmarksById[notice.id];
    const hasReminders =
      saved.isApplied && !saved.isFollowUpMuted && !isPastBookmark({ notice, bookmark: saved }, today);
    if (hasReminders && settings.getState().notificationsEnabled) reminders.getState().requestPermission();
  }

  const resultStageKind = isApplied && getResultStageKind(notice, bookmark, today);
  const control = (
    <ToggleSwitch
      label={t('applied.title')}
      value={isApplied}
      onValueChange={(value) => saveChoices({ isApplied: value })}
    />
  );
  return (
    <SettingRow title={t('applied.title')} subtitle={isApplied ? null : t('applied.hint')} control={control}>
      {isApplied && (
        <>
          {isApplicationActive(bookmark) && <NextStage notice={notice} today={today} />}
          {!isPastBookmark({ notice, bookmark }, today) && (
            <FollowUpReminders
              notice={notice}
              isOn={!bookmark.isFollowUpMuted}
              onChange={(isOn) => saveChoices({ isFollowUpMuted: !isOn })}
            />
          )}
          {resultStageKind ? <ResultSection notice={notice} bookmark={bookmark} stageKind={resultStageKind} /> : null}
        </>
      )}
    </SettingRow>
  );
}
