import { buildTimeline, FINAL_WINDOW_ID, getStageProgress, hasMultipleDeadlines, isSuspended } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatPeriod, formatStageLabel } from '../../i18n/scheduleText';
import { colors, spacing, surfaces } from '../../theme';
import CalendarExportButton from '../calendarExport/CalendarExportButton';
import Card from '../common/Card';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';
import WrapRow from '../common/WrapRow';
import ReminderControls from '../reminders/ReminderControls';
import DocumentPageLink from './DocumentPageLink';

const DOCUMENT_FIELDS = ['applyStart', 'applyEnd', 'applyEndTime', 'winnersAt'];

const OWN_LABEL_KEYS = { CHOSEN: 'detail.ownWindow', SUGGESTED: 'detail.suggestedWindow' };

const isFollowUpStage = ({ kind }) => kind !== 'POSTED' && kind !== 'APPLICATION';

/** Names the dates that were read from the notice's PDF, one row per page. */
function ScheduleCitations({ notice }) {
  const { t } = useI18n();
  const pages = notice.document?.pages ?? {};
  const fields = DOCUMENT_FIELDS.filter((field) => pages[field]);
  return [...new Set(fields.map((field) => pages[field]))].map((page) => (
    <WrapRow key={page} style={styles.citation}>
      <StyledText variant="caption">
        {t('detail.citedFields', {
          fields: fields.flatMap((field) => (pages[field] === page ? t(`detail.field.${field}`) : [])).join(', '),
        })}
      </StyledText>
      <DocumentPageLink notice={notice} page={page} />
    </WrapRow>
  ));
}

/** The timeline, with the reminder controls under the application windows. `deadline` is that of `useDeadline`. */
export default function ScheduleCard({ notice, deadline }) {
  const i18n = useI18n();
  const { t } = i18n;
  const now = useClockStore((state) => state.now);
  const { isPostponed } = notice;
  const stages = buildTimeline(notice).filter(({ kind }) => !isPostponed || kind === 'POSTED');
  const followUpStages = stages.filter(isFollowUpStage);
  const ownLabelKey = hasMultipleDeadlines(notice) && OWN_LABEL_KEYS[deadline.origin];
  const notes = [
    !notice.applyStart && t('detail.startInOriginal'),
    !deadline.time && t('detail.closingTimeInOriginal'),
    t('detail.koreaTime'),
  ];

  function renderStage(stage, index) {
    const progress = getStageProgress(stage, now);
    const isOwn = stage.windowId === deadline.windowId;
    const isDeadline =
      isOwn || (deadline.windowId === FINAL_WINDOW_ID && !isFollowUpStage(stage) && stage.endDate === deadline.date);
    const isHighlighted = isDeadline && progress !== 'PAST' && !notice.withdrawn;
    const label = formatStageLabel(i18n, notice, stage);
    return (
      <ValueRow
        key={index}
        role="listitem"
        label={isOwn && ownLabelKey ? t(ownLabelKey, { label }) : label}
        value={formatPeriod(i18n, stage, deadline.today)}
        variant={isHighlighted || progress === 'CURRENT' ? 'bodyStrong' : 'body'}
        color={(isHighlighted && colors.primary) || (progress === 'PAST' ? colors.textMuted : undefined)}
      />
    );
  }

  return (
    <Card
      testID="timeline"
      title={t('detail.schedule')}
      accessory={!isSuspended(notice) && <CalendarExportButton notices={[notice]} />}
    >
      <View role="list" style={styles.stages}>
        {stages.filter((stage) => !isFollowUpStage(stage)).map(renderStage)}
        {isPostponed && (
          <ValueRow
            role="listitem"
            label={t('stage.APPLICATION')}
            value={t('schedule.postponed')}
            variant="bodyStrong"
          />
        )}
      </View>
      <ReminderControls notice={notice} />
      {followUpStages.length > 0 && (
        <View role="list" style={[styles.stages, styles.divided]}>
          {followUpStages.map(renderStage)}
        </View>
      )}
      {!isPostponed && (
        <>
          <StyledText variant="caption">{notes.filter(Boolean).join(' ')}</StyledText>
          <ScheduleCitations notice={notice} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.sm },
  divided: surfaces.dividedRow,
  citation: { justifyContent: 'space-between' },
});
