import { loadServerEnvironment, type Environment } from '@/dev/scripts/server-commands';

/** The tests use five ports from this one, and a database and Redis namespace named after it. */
const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 6100);

export const PORTS = {
  preview: BASE_PORT,
  webAccount: BASE_PORT + 1,
  api: BASE_PORT + 2,
  smtp: BASE_PORT + 3,
  inbox: BASE_PORT + 4,
};

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const WEB_ACCOUNT_URL = `http://localhost:${PORTS.webAccount}`;
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;

/** Where each site is built, inside its project and apart from the release build in dist/. */
export const SITE_DIRECTORY = '.expo/e2e';

export const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/postgres';
export const DATABASE_NAME = `saltbush_e2e_${BASE_PORT}`;

export function getServerEnvironment(): Environment {
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = DATABASE_NAME;
  return {
    ...loadServerEnvironment(),
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/0',
    REDIS_NAMESPACE: DATABASE_NAME,
    BIND: `127.0.0.1:${PORTS.api}`,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(PORTS.smtp),
    SMTP_SECURITY: 'none',
    ALLOWED_ORIGINS: `${PREVIEW_URL},${WEB_ACCOUNT_URL}`,
  };
}
