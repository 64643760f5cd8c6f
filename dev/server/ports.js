import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './setupError.js';

/** Throws a SetupError that names `variableName` unless a server can listen on the port. */
export async function checkPort({ host, port, variableName }) {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(({ code, message }) => {
    const cause =
      code === 'EADDRINUSE' ? `Port ${port} is in use. Stop the program that holds it` : `${message}. Check HOST`;
    throw new SetupError(`${cause}, or set ${variableName} to a free port.`);
  });
  await once(server.close(), 'close');
}
