import { parseText } from './text.js';

/** Returns a site as the source writes it. MYHOME sometimes has the same address twice in one field. */
export const parseSite = ({ name, address, provinceName, districtName, pnu }) => ({
  name: parseText(name),
  address: parseText(address)?.replace(/^(.+) \1$/, '$1') ?? null,
  provinceName: parseText(provinceName),
  districtName: parseText(districtName),
  pnu: parseText(pnu)?.match(/^\d{19}$/)?.[0] ?? null,
});

const DISTRICT_PATTERN = /^(?:(\S+(?:특별시|광역시|자치시|도)|[가-힣]{2}(?<!시)) )?(\S+시 \S+구|\S+[시군구])(?: |$)/;

/** Returns the site of the district that starts a text such as `경기도 부천시 소사구 …` or `강동구`, or null. */
export function parseDistrictSite(value) {
  const [, provinceName, districtName] = parseText(value)?.match(DISTRICT_PATTERN) ?? [];
  return districtName ? parseSite({ provinceName, districtName }) : null;
}
