import { buildTimeline, getStageProgress, hasMultipleDeadlines } from '@munpae/domain';
import { StyleSheet, View } from 'react-native';
import { useClockStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import { formatPeriod, formatStageLabel } from '../../i18n/scheduleText';
import { colors, sizes, spacing } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import ValueRow from '../common/ValueRow';

const PROGRESS_ICONS = { PAST: 'checkmark-circle', CURRENT: 'radio-button-on', FUTURE: 'ellipse-outline' };

/** `ownWindowId` is the window that the user confirmed, if any. */
export default function ScheduleCard({ notice, ownWindowId }) {
  const i18n = useI18n();
  const { t } = i18n;
  const now = useClockStore((state) => state.now);
  const today = useClockStore((state) => state.today);
  const hasSeveralDeadlines = hasMultipleDeadlines(notice);
  const notes = [
    hasSeveralDeadlines && t('detail.datesDiffer'),
    !notice.applyStart && t('detail.startInOriginal'),
    !notice.applyEndTime && t('detail.closingTimeInOriginal'),
    t('detail.koreaTime'),
  ];

  function renderStage(stage, index) {
    const progress = getStageProgress(stage, now);
    const isOwn = hasSeveralDeadlines && stage.kind === 'APPLICATION' && stage.windowId === ownWindowId;
    const label = formatStageLabel(i18n, notice, stage);
    return (
      <View key={index} role="listitem" style={styles.stage}>
        <Icon
          name={PROGRESS_ICONS[progress]}
          size={sizes.iconSmall}
          color={progress === 'FUTURE' ? colors.textMuted : colors.primary}
          style={styles.icon}
        />
        <ValueRow
          label={isOwn ? t('detail.ownWindow', { label }) : label}
          value={formatPeriod(i18n, stage, today)}
          variant={isOwn || progress === 'CURRENT' ? 'bodyStrong' : 'body'}
          color={isOwn ? colors.primary : undefined}
          style={styles.text}
        />
      </View>
    );
  }

  return (
    <Card title={t('detail.schedule')}>
      <View role="list" testID="timeline" style={styles.stages}>
        {buildTimeline(notice).map(renderStage)}
      </View>
      <StyledText variant="caption">{notes.filter(Boolean).join(' ')}</StyledText>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.sm },
  stage: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: spacing.xs / 2 },
  text: { flex: 1 },
});
