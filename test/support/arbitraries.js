import { addDays, APPLICANT_GROUPS, HOUSING_TYPES, REGION_CODES } from '@munpae/domain';
import fc from 'fast-check';
import { createNotice, createWindow, TODAY } from './notices.js';

/** Checks a property with a fixed seed. The last argument is the predicate, which asserts. */
export const checkProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 20270107, numRuns: 300 });

export const dateArbitrary = fc.integer({ min: -60, max: 60 }).map((dayCount) => addDays(TODAY, dayCount));

export const noticeArbitrary = fc
  .record({
    sourceId: fc.nat(),
    startDate: dateArbitrary,
    hasStart: fc.boolean(),
    windowLengths: fc.array(fc.nat(10), { minLength: 1, maxLength: 3 }),
    winnersDelay: fc.option(fc.nat(30)),
    applyEndTime: fc.constantFrom(null, '16:00', '17:00'),
    housingType: fc.constantFrom(...HOUSING_TYPES),
    regionCodes: fc.subarray(REGION_CODES, { minLength: 1, maxLength: 3 }),
    applicantGroups: fc.subarray(APPLICANT_GROUPS),
  })
  .map(({ sourceId, startDate, hasStart, windowLengths, winnersDelay, ...fields }) => {
    const applyEnd = addDays(startDate, Math.max(...windowLengths));
    return createNotice({
      ...fields,
      id: `LH:${sourceId}`,
      postedAt: addDays(startDate, -10),
      applyStart: hasStart ? startDate : null,
      applyEnd,
      winnersAt: winnersDelay === null ? null : addDays(applyEnd, winnersDelay),
      applicationWindows: windowLengths.map((length, index) =>
        createWindow(`rank-${index}`, `${index + 1}순위`, startDate, addDays(startDate, length), {
          endTime: fields.applyEndTime,
        }),
      ),
    });
  });

export const noticesArbitrary = fc.uniqueArray(noticeArbitrary, { selector: ({ id }) => id, maxLength: 30 });
