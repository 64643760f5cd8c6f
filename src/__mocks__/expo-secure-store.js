/* global beforeEach, jest */
// Follows SecureStoreModule.swift: an absent item is null, and one that the lock state protects rejects.
export const WHEN_UNLOCKED = 5;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** `lockState` is UNLOCKED, LOCKED or BEFORE_FIRST_UNLOCK. */
export const mockKeychain = { lockState: 'UNLOCKED' };
const itemsByKey = new Map();

beforeEach(() => {
  mockKeychain.lockState = 'UNLOCKED';
});

function checkAccess(keychainAccessible) {
  const { lockState } = mockKeychain;
  const isAccessible =
    lockState === 'UNLOCKED' || (lockState === 'LOCKED' && keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  if (!isAccessible) throw new Error('User interaction is not allowed.');
}

export const getItemAsync = jest.fn(async (key) => {
  const item = itemsByKey.get(key);
  if (item) checkAccess(item.keychainAccessible);
  return item?.value ?? null;
});

export const setItemAsync = jest.fn(async (key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) => {
  checkAccess(keychainAccessible);
  itemsByKey.set(key, { value, keychainAccessible });
});
