import { existsSync } from 'node:fs';
import { connect } from 'node:net';

import { getServerProgram, type Environment } from './server-commands';

const CONNECT_TIMEOUT_MS = 2_000;

function isListening(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
    function finish(result: boolean): void {
      socket.destroy();
      resolve(result);
    }
    socket.once('connect', () => finish(true));
    socket.once('error', () => finish(false));
    socket.once('timeout', () => finish(false));
  });
}

const SERVICES = [
  { name: 'PostgreSQL', variable: 'DATABASE_URL', defaultPort: 5432 },
  { name: 'Redis', variable: 'REDIS_URL', defaultPort: 6379 },
];

/** Returns one line that names the first missing prerequisite, or null when there is none. */
export async function findMissingPrerequisite(
  environment: Environment,
  requiredPorts: number[],
): Promise<string | null> {
  if (!existsSync(getServerProgram('flask'))) {
    return 'The server’s packages are not installed. Run: poetry -C server install';
  }
  for (const { name, variable, defaultPort } of SERVICES) {
    const url = new URL(environment[variable] ?? '');
    const port = Number(url.port) || defaultPort;
    // A URL without a host names a Unix socket, which the server checks when it connects.
    if (url.hostname !== '' && !(await isListening(url.hostname, port))) {
      return `${name} does not answer at ${url.hostname}:${port}. Start it, or set ${variable}.`;
    }
  }
  for (const port of requiredPorts) {
    if (await isListening('localhost', port)) {
      return `Port ${port} is in use. Stop the program that is using it.`;
    }
  }
  return null;
}
