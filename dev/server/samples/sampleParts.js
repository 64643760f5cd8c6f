import { countDaysBetween } from '@munpae/domain';
import { COMPLEX_NAMES, DISTRICTS } from './districts.js';

const EPOCH_DATE = '2020-01-06';

/** Returns the number of days since a fixed Monday. */
export const getDayNumber = (date) => countDaysBetween(EPOCH_DATE, date);

/** Indexes below 900 belong to the shared programmes, and the others to the mocks' own samples. */
export const getSerialNumber = (date, index) => getDayNumber(date) * 1000 + index;

export const listDistricts = (regionCode) => DISTRICTS.filter((district) => district.regionCode === regionCode);

const roundTo = (value, step) => Math.round(value / step) * step;

export function createSite(random, program, district, blockNumber) {
  const name = random.drawItem(COMPLEX_NAMES);
  const block = program.tenure === 'SALE' ? `${random.drawItem('ABS')}-${blockNumber}블록` : `${blockNumber}단지`;
  const priceLevel = (district.priceLevel * random.drawInteger(85, 115)) / 100;
  return {
    ...district,
    name: `${district.cityName} ${name} ${block}`,
    address: [district.provinceName, district.districtName, `${name}로 ${random.drawInteger(1, 240)}`]
      .filter(Boolean)
      .join(' '),
    unitTypes: program.unitTypes.map(([size, group, tierRate = 1]) => ({
      code: `${size}A`,
      group,
      area: `${size}.${random.drawInteger(10, 99)}`,
      unitCount: random.drawInteger(8, 120),
      amountKrw: roundTo(size * program.amountKrwPerM2 * priceLevel * tierRate, 100_000),
      monthlyRentKrw: roundTo(size * program.monthlyRentKrwPerM2 * priceLevel * tierRate, 1000),
    })),
  };
}
