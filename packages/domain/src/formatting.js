// Locale formats shared by screens, notifications and calendar files. They avoid Intl, which Hermes lacks in part.
import { getWeekday, toKoreaDate, toKoreaTime } from './dates.js';

const WEEKDAY_NAMES = {
  ko: ['일요일', '월요일', '화요일', '수요일', '목요일', '금요일', '토요일'],
  en: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
};
const ENGLISH_MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

const splitDate = (date) => date.split('-').map(Number);

/** `weekday` is 0 for Sunday. Returns `목` or `Thu`. */
export const formatWeekday = (weekday, locale) => WEEKDAY_NAMES[locale][weekday].slice(0, locale === 'ko' ? 1 : 3);

/** Returns `2027년 1월` or `January 2027`; with `isShort`, `Jan 2027`. */
export function formatMonth(month, locale, { isShort = false } = {}) {
  const [year, monthNumber] = splitDate(month);
  if (locale === 'ko') return `${year}년 ${monthNumber}월`;
  const name = ENGLISH_MONTH_NAMES[monthNumber - 1];
  return `${isShort ? name.slice(0, 3) : name} ${year}`;
}

const isSameYear = (date, today) => date.slice(0, 4) === today?.slice(0, 4);

/** Returns `1.7(목)` or `Thu, Jan 7`. The year is included unless it is that of `today`. */
export function formatDate(date, locale, today) {
  const [year, month, day] = splitDate(date);
  const weekday = formatWeekday(getWeekday(date), locale);
  if (locale === 'ko') return `${isSameYear(date, today) ? '' : `${year}.`}${month}.${day}(${weekday})`;
  return `${weekday}, ${ENGLISH_MONTH_NAMES[month - 1].slice(0, 3)} ${day}${isSameYear(date, today) ? '' : `, ${year}`}`;
}

/** Returns `1월 7일 목요일` or `Thursday, January 7`. The year is included unless it is that of `today`. */
export function formatLongDate(date, locale, today) {
  const [year, month, day] = splitDate(date);
  const weekday = WEEKDAY_NAMES[locale][getWeekday(date)];
  if (locale === 'ko') return `${isSameYear(date, today) ? '' : `${year}년 `}${month}월 ${day}일 ${weekday}`;
  return `${weekday}, ${ENGLISH_MONTH_NAMES[month - 1]} ${day}${isSameYear(date, today) ? '' : `, ${year}`}`;
}

/** Returns the date followed by the time, where one is known. */
export const formatDateTime = ({ date, time }, locale, today) =>
  time ? `${formatDate(date, locale, today)} ${time}` : formatDate(date, locale, today);

/** Returns the Korean time of an instant, after its date unless that is `today`. */
export function formatInstant(timestamp, locale, today) {
  const [date, time] = [toKoreaDate(timestamp), toKoreaTime(timestamp)];
  return date === today ? time : formatDateTime({ date, time }, locale, today);
}

export const formatInteger = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

function formatKoreanUnits(amountKrw) {
  const parts = [
    [Math.floor(amountKrw / 1e8), '억'],
    [Math.floor(amountKrw / 1e4) % 1e4, '만'],
    [amountKrw % 1e4, ''],
  ];
  const words = parts.filter(([value]) => value > 0).map(([value, unit]) => formatInteger(value) + unit);
  return words.join(' ') || '0';
}

/** Returns the exact amount: `3,199만 4,000원` or `₩31,994,000`. */
export function formatKrw(amountKrw, locale) {
  if (locale !== 'ko') return `₩${formatInteger(amountKrw)}`;
  return `${formatKoreanUnits(amountKrw)}${amountKrw > 0 && amountKrw % 1e4 === 0 ? ' ' : ''}원`;
}

const roundTo = (value, step) => Math.round(value / step) * step;

/** Returns a short amount for cards, rounded to the nearest displayed digit: `3,199만` or `₩32M`. Not for limits. */
export function formatCompactKrw(amountKrw, locale) {
  if (amountKrw < 1e4) return formatKrw(amountKrw, locale);
  const thousands = Math.round(amountKrw / 1e3);
  if (locale === 'ko') return thousands < 1e3 ? `${thousands / 10}만` : formatKoreanUnits(roundTo(amountKrw, 1e4));
  if (thousands < 1e3) return `₩${thousands}K`;
  const millions = roundTo(amountKrw, 1e5) / 1e6;
  return millions < 1e3 ? `₩${millions}M` : `₩${roundTo(amountKrw, 1e7) / 1e9}B`;
}
