import { formatDate, toKoreaDate, toKoreaTime } from '@munpae/domain';

/** Returns "Reminds you on A, B and C at 09:00" for pending reminders, which are in date order. */
export function formatReminderDates({ t, locale }, reminders, today) {
  const dates = [...new Set(reminders.map(({ fireAt }) => formatDate(toKoreaDate(fireAt), locale, today)))];
  const list = [dates.slice(0, -1).join(', '), dates.at(-1)]
    .filter(Boolean)
    .join(t('reminders.schedule.lastSeparator'));
  return t('reminders.schedule.dates', { dates: list, time: toKoreaTime(reminders[0].fireAt) });
}
