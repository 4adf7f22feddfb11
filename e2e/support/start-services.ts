/** Starts everything that the browser tests need, on a new database. Playwright stops it. */
import { execFileSync, spawn } from 'node:child_process';
import { createServer } from 'node:http';

import sirv from 'sirv';

import {
  getServerProgram,
  prepareDatabase,
  SERVER_DIRECTORY,
  WORKER_ARGUMENTS,
} from '@/dev/scripts/server-commands';

import {
  ADMIN_DATABASE_URL,
  DATABASE_NAME,
  getServerEnvironment,
  PORTS,
  SITE_DIRECTORY,
} from './environment';
import { startMailServer } from './mail-server';

function serveSite(project: string, port: number): void {
  createServer(sirv(`${project}/${SITE_DIRECTORY}`, { single: true, dev: true })).listen(
    port,
    'localhost',
  );
}

const environment = getServerEnvironment();
const spawnOptions = { cwd: SERVER_DIRECTORY, env: environment, stdio: 'inherit' } as const;

const dropStatement = `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`;
execFileSync('psql', [ADMIN_DATABASE_URL, '--command', dropStatement], { stdio: 'pipe' });
prepareDatabase(environment);

serveSite('dev', PORTS.preview);
serveSite('web', PORTS.webAccount);
startMailServer();
spawn(getServerProgram('celery'), WORKER_ARGUMENTS, spawnOptions);
spawn(getServerProgram('gunicorn'), ['--log-level', 'warning'], spawnOptions);
