/** Starts the API, its background jobs, the mail inbox and Metro. Ctrl+C stops them all. */
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { concurrently } from 'concurrently';

import { findMissingPrerequisite } from './prerequisites';
import {
  DEVELOPMENT_EDITOR,
  loadServerEnvironment,
  prepareDatabase,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
  type Environment,
} from './server-commands';

const PORTS = { api: 5050, smtp: 1025, inbox: 1080, phone: 8081, preview: 8082 };
const STATE_DIRECTORY = resolve('node_modules/.cache/saltbush');

const ADDRESSES = `
  Preview        http://localhost:${PORTS.preview}
  Mail inbox     http://localhost:${PORTS.inbox}  (sign-in codes arrive here)
  API            http://localhost:${PORTS.api}
  Content admin  http://localhost:${PORTS.api}/admin  (${DEVELOPMENT_EDITOR})
  Phone bundler  http://localhost:${PORTS.phone}  (for npm run ios and npm run android)
`;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function startProcesses(environment: Environment): Promise<unknown> {
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  const server = { cwd: SERVER_DIRECTORY, env: environment };
  const beatArguments = `--app worker --quiet beat --schedule "${STATE_DIRECTORY}/beat"`;
  const inboxArguments = `--ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.inbox} --silent`;
  return concurrently(
    [
      { name: 'api', command: '.venv/bin/gunicorn --reload', ...server },
      { name: 'worker', command: `.venv/bin/celery ${WORKER_ARGUMENTS.join(' ')}`, ...server },
      { name: 'beat', command: `.venv/bin/celery ${beatArguments}`, ...server },
      { name: 'inbox', command: `maildev ${inboxArguments}` },
      { name: 'phone', command: `expo start --localhost --port ${PORTS.phone}` },
      { name: 'preview', command: `expo start dev --localhost --port ${PORTS.preview}` },
    ],
    { killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
  ).result;
}

async function startDevelopment(): Promise<void> {
  const environment = loadServerEnvironment();
  const problem = await findMissingPrerequisite(environment, Object.values(PORTS));
  if (problem !== null) exitWithError(problem);

  try {
    prepareDatabase(environment);
  } catch (error) {
    exitWithError(`Could not prepare the database at DATABASE_URL. ${(error as Error).message}`);
  }
  console.log(ADDRESSES);
  await startProcesses(environment).catch(() => process.exit(1));
}

void startDevelopment();
