import AsyncStorage from '@react-native-async-storage/async-storage';

export const createStorageService = () => ({
  ...AsyncStorage,

  /** Calls `listener(key)` when another tab writes a key. */
  subscribe(listener) {
    const handleEvent = ({ key }) => listener(key);
    window.addEventListener('storage', handleEvent);
    return () => window.removeEventListener('storage', handleEvent);
  },
});
