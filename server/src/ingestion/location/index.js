export { resolveProvince } from './provinces.js';
export { correctSiteDistrict, findDistrictSites, listNamedRegionCodes, locateSite } from './sites.js';
