/**
 * Returns a server PushGateway that records each push in `sentMessages` as `{ token, payload }`, and reports the
 * tokens in `invalidTokens` as invalid. `routes` is the Fastify plugin that the fake client polls.
 */
export function createFakePushGateway() {
  const sentMessages = [];
  const invalidTokens = new Set();
  const undeliveredPayloads = new Map();

  return {
    sentMessages,
    invalidTokens,

    async send(token, payload) {
      if (invalidTokens.has(token)) return 'INVALID_TOKEN';
      sentMessages.push({ token, payload });
      undeliveredPayloads.set(token, [...(undeliveredPayloads.get(token) ?? []), payload]);
      return 'SENT';
    },

    async routes(api) {
      api.post('/dev/push/:token/receive', async ({ params: { token } }) => {
        const payloads = undeliveredPayloads.get(token) ?? [];
        undeliveredPayloads.delete(token);
        return { payloads };
      });
    },
  };
}
