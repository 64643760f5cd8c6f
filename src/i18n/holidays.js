import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

const HOLIDAY_NAMES = Object.assign({}, ...Object.values(holidaysByYear));

// Statutory names start with these words, for example `설날 전날` and `대체공휴일(설날)`.
const CATALOG_KEYS = Object.entries({
  '1월 1일': 'newYear',
  설날: 'seollal',
  '3ㆍ1절': 'independenceMovement',
  노동절: 'labor',
  어린이날: 'children',
  부처님: 'buddha',
  현충일: 'memorial',
  제헌절: 'constitution',
  광복절: 'liberation',
  추석: 'chuseok',
  개천절: 'foundation',
  한글날: 'hangul',
  기독탄신일: 'christmas',
  대체공휴일: 'substitute',
});

/** Returns the name of the public holiday on `date`, or null. Years without an official almanac have none. */
export function getHolidayName({ t }, date) {
  const names = HOLIDAY_NAMES[date]?.map((name) => {
    const [, key = 'other'] = CATALOG_KEYS.find(([prefix]) => name.startsWith(prefix)) ?? [];
    return t(`holiday.${key}`, { name });
  });
  return names?.join(', ') ?? null;
}
