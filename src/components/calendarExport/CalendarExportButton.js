import { useState } from 'react';
import { Platform } from 'react-native';
import { showToast } from '../../feedback/toast';
import { useServices, useStores } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useSuggestedWindow from '../../hooks/useSuggestedWindow';
import IconButton from '../common/IconButton';
import TextLink from '../common/TextLink';

/** Exports the dates of `notices` as a calendar file. `variant="header"` is an icon for a navy header. */
export default function CalendarExportButton({ notices, variant }) {
  const { t, locale } = useI18n();
  const { calendarExport, clock, logger } = useServices();
  const { bookmarks, settings } = useStores();
  const getSuggestedWindowId = useSuggestedWindow();
  const [isExporting, setIsExporting] = useState(false);

  const createEntry = (notice) => ({
    notice,
    bookmark: bookmarks.getState().bookmarksById[notice.id],
    suggestedWindowId: getSuggestedWindowId(notice, clock.now()),
  });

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
    else if (Platform.OS === 'ios') showToast({ message: t('calendarExport.iosHint') });
  }

  const buttonProps = { icon: 'calendar-outline', disabled: isExporting, onPress: handlePress };
  return variant === 'header' ? (
    <IconButton variant="header" label={t('calendarExport.exportAll')} {...buttonProps} />
  ) : (
    <TextLink label={t('calendarExport.export')} {...buttonProps} />
  );
}
