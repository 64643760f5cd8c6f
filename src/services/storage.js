import AsyncStorage from '@react-native-async-storage/async-storage';

/** On a phone this process is the only writer, so `subscribe` has no change to report. */
export const createStorageService = () => ({ ...AsyncStorage, subscribe: () => () => {} });
