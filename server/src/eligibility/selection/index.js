import { CONSTRUCTED_RENTAL_TABLES } from './constructedRentals.js';
import { createPurchasedRentalTables } from './purchasedRentals.js';
import { SALE_TABLES } from './sales.js';

/** Returns the tables of rank, stage and points by id. */
export const createSelectionTables = (limits) => ({
  LOTTERY: { kind: 'LOTTERY' },
  GENERAL_SUPPLY_LOTTERY: { kind: 'LOTTERY', qualifier: { ko: '일반공급', en: 'general supply' } },
  ...CONSTRUCTED_RENTAL_TABLES,
  ...createPurchasedRentalTables(limits),
  ...SALE_TABLES,
});
