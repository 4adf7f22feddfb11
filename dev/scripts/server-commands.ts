import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';

export const SERVER_DIRECTORY = resolve('server');
export const DEVELOPMENT_EDITOR = 'editor@example.com';

export type Environment = NodeJS.ProcessEnv;

/** Returns the path of a program in the server's virtual environment. */
export function getServerProgram(name: string): string {
  return resolve(SERVER_DIRECTORY, '.venv/bin', name);
}

/** Returns the development settings of the server, overridden by the real environment. */
export function loadServerEnvironment(): Environment {
  return { ...parseEnv(readFileSync('dev/server.env', 'utf8')), ...process.env };
}

/** Runs a `flask` command and returns its output. A failure throws, with the command's errors. */
export function runFlask(commandArguments: string[], environment: Environment): string {
  return execFileSync(getServerProgram('flask'), commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates and migrates the database, seeds the content and grants the development editor. */
export function prepareDatabase(environment: Environment): void {
  runFlask(['prepare-database'], environment);
  runFlask(['content', 'seed'], environment);
  runFlask(['editors', 'grant', DEVELOPMENT_EDITOR], environment);
}

export const WORKER_ARGUMENTS =
  '--app worker --quiet worker --pool threads --concurrency 4 --loglevel warning'.split(' ');
