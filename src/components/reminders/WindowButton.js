import { formatDateTime, isClosed, needsWindowChoice } from '@munpae/domain';
import useI18n from '../../hooks/useI18n';
import { formatDeadlineLabel } from '../../i18n/scheduleText';
import TextLink from '../common/TextLink';
import InlineBanner from './InlineBanner';

function getQuestionKey(notice, bookmark, { origin, today }) {
  if (!bookmark || origin === 'CHOSEN' || isClosed(notice, today)) return null;
  if (bookmark.windowId) return 'absent';
  return needsWindowChoice(notice) ? 'unconfirmed' : null;
}

/** Shows the deadline that reminders count from, and asks for the user's window while they rely on a default. */
export default function WindowButton({ notice, deadline, bookmark, onPress }) {
  const { t, locale } = useI18n();
  const questionKey = getQuestionKey(notice, bookmark, deadline);
  const label = t(`reminders.window.${deadline.origin}`, {
    label: formatDeadlineLabel({ t, locale }, deadline),
    date: formatDateTime(deadline, locale, deadline.today),
  });
  return (
    <>
      <TextLink label={label} icon="chevron-down" onPress={onPress} />
      {questionKey && (
        <InlineBanner icon="help-circle-outline" message={t(`reminders.window.${questionKey}`)} onPress={onPress} />
      )}
    </>
  );
}
