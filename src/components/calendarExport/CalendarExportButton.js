import { useState } from 'react';
import { Platform } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useServices, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useSuggestedWindow from '../../hooks/useSuggestedWindow';
import ActionButton from '../common/ActionButton';
import IconButton from '../common/IconButton';
import StyledText from '../common/StyledText';

/** Exports the dates of `notices` as a calendar file. `variant="header"` is an icon for a navy header. */
export default function CalendarExportButton({ notices, variant }) {
  const { t, locale } = useI18n();
  const { calendarExport, clock, logger } = useServices();
  const { bookmarks, settings } = useStores();
  const getSuggestedWindowId = useSuggestedWindow();
  const [isExporting, setIsExporting] = useState(false);

  function createEntry(notice) {
    const bookmark = bookmarks.getState().bookmarksById[notice.id];
    const { windowId, offsets } = bookmark ?? { windowId: getSuggestedWindowId(notice), offsets: [] };
    return { notice, windowId, offsets };
  }

  async function handlePress() {
    setIsExporting(true);
    const { reminderTime } = settings.getState();
    const result = await calendarExport
      .exportNotices({ entries: notices.map(createEntry), locale, reminderTime, now: clock.now() })
      .catch((error) => {
        logger.logError('Calendar export failed', error);
        return 'FAILED';
      });
    setIsExporting(false);
    if (result !== 'SHARED') showToast({ message: t(`calendarExport.${result}`) });
  }

  const buttonProps = { icon: 'calendar-outline', onPress: handlePress };
  return variant === 'header' ? (
    <IconButton variant="header" label={t('calendarExport.exportAll')} disabled={isExporting} {...buttonProps} />
  ) : (
    <>
      <ActionButton variant="outline" label={t('calendarExport.export')} isBusy={isExporting} {...buttonProps} />
      {Platform.OS === 'ios' && <StyledText variant="caption">{t('calendarExport.iosHint')}</StyledText>}
    </>
  );
}
