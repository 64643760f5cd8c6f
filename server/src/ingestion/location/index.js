export { resolveProvince } from './provinces.js';
export { findDistrictSites, locateSite } from './sites.js';
