import { createInstallIdProvider } from './installId';

// `crypto.randomUUID` exists only on https and localhost; `getRandomValues` also works on a plain-http LAN address.
function generateUuid() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const [byte] = crypto.getRandomValues(new Uint8Array(1));
    return (placeholder === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}

export const createIdentityService = () =>
  createInstallIdProvider({
    readValue: (key) => localStorage.getItem(key),
    writeValue: (key, value) => localStorage.setItem(key, value),
    generateId: generateUuid,
  });
