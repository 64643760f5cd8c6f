const CODE_PATTERN = /^(?:0*(\d+)(\.\d*)?)?-?([A-Z\d~-]*)$/;
const ACCESSIBLE_HOME_PATTERN = /주거약자|고령자/;
// Documents and sources round or truncate an area to two decimals.
const AREA_TOLERANCE_M2 = 0.011;

/** Returns `{ size, areaM2, suffix }` for each type in a name such as `26A/B(고령자)`, `059.9800A` or `39.63`. */
function parseTypeCodes(name) {
  const [codeList] = (name ?? '')
    .toUpperCase()
    .replace(/\s|형|㎡|\(.*?\)|[\d.]+평/g, '')
    .match(/^[\dA-Z.,·/~-]*/);
  let size;
  return codeList
    .split(/[,·/]/)
    .filter(Boolean)
    .flatMap((code) => {
      const [, digits, decimals, suffix] = code.match(CODE_PATTERN) ?? [];
      size = digits ?? size;
      return size && suffix !== undefined
        ? { size, areaM2: Number(decimals) > 0 ? Number(size + decimals) : null, suffix: suffix.replaceAll('-', '') }
        : [];
    });
}

// In order of preference. Sources name a type by its 주택형, whose letter can differ from that of the finer type.
const MATCH_RULES = [
  { field: 'parentUnitType', isMatch: (code, printed) => printed.suffix === code.suffix },
  { field: 'unitType', isMatch: (code, printed) => printed.suffix === code.suffix },
  { field: 'unitType', isMatch: (code, printed) => printed.suffix === '' || code.suffix === '' },
];

function listCodeRents(code, areaM2, rents) {
  const hasSameSize = (printed) =>
    printed.size === code.size && !(printed.areaM2 && Math.abs(printed.areaM2 - areaM2) > AREA_TOLERANCE_M2);
  const candidates = MATCH_RULES.map(({ field, isMatch }) =>
    rents.filter((rent) =>
      parseTypeCodes(rent[field]).some((printed) => hasSameSize(printed) && isMatch(code, printed)),
    ),
  );
  return candidates.find((matches) => matches.length > 0) ?? [];
}

/** Returns those of one site's `rents` that belong to a source's unit type, or none unless all its types are priced. */
export function listUnitTypeRents({ name, areaM2 }, rents) {
  const rentsByCode = parseTypeCodes(name).map((code) => listCodeRents(code, areaM2, rents));
  if (rentsByCode.some((matches) => matches.length === 0)) return [];
  const matches = [...new Set(rentsByCode.flat())];
  // `46` and `46(주거약자용)` can be two rows.
  const hasSameUse = ({ unitType }) => ACCESSIBLE_HOME_PATTERN.test(unitType) === ACCESSIBLE_HOME_PATTERN.test(name);
  return matches.some(hasSameUse) ? matches.filter(hasSameUse) : matches;
}
