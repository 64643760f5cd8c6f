/** A browser has no native push token, so its reminders are always delivered locally. */
export const createPushGateway = () => ({
  register: async () => null,
  onReceive: () => () => {},
});
