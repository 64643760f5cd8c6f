/** Sends a string or Buffer that already holds JSON, which skips the route's serializer. */
export const sendJson = (reply, body) => reply.type('application/json; charset=utf-8').send(body);
