/** On a phone the notice cache shares AsyncStorage with the user's data. */
export const createCacheStorageService = ({ storage }) => storage;
