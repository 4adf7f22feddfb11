/** Exports the iOS and Android bundles to dist/ and the web account to web/dist/. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { exportBundles, writeApiUrl } from './export-bundles';

const DEVELOPMENT_MODULE_PATTERN = /^(\.\.)?\/(dev|test|e2e)\//;

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path))
    .filter((path) => statSync(path).isFile());
}

/** A source map lists every module of its bundle. */
function assertNoDevelopmentModules(outputDirectory: string): void {
  const modulePaths = listFiles(outputDirectory)
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources);
  if (!modulePaths.includes('/app/App.tsx')) {
    throw new Error(`The source maps in ${outputDirectory} do not list /app/App.tsx.`);
  }
  const offendingPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path));
  if (offendingPaths.length > 0) {
    throw new Error(`${outputDirectory} holds development modules: ${offendingPaths.join(', ')}`);
  }
}

function reportSize(outputDirectory: string): void {
  const byteCount = listFiles(outputDirectory)
    .filter((path) => !path.endsWith('.map'))
    .reduce((total, path) => total + statSync(path).size, 0);
  console.log(`${outputDirectory}: ${(byteCount / 1e6).toFixed(2)} MB, no development modules`);
}

for (const platform of ['ios', 'android']) {
  // Hermes' compiler has no build for Arm Linux.
  const isArmLinux = process.platform === 'linux' && process.arch === 'arm64';
  const outputDirectory = `dist/${platform}`;
  const formatArguments = ['--source-maps', ...(isArmLinux ? ['--no-bytecode'] : [])];
  exportBundles('.', ['--platform', platform, '--output-dir', outputDirectory, ...formatArguments]);
  assertNoDevelopmentModules(outputDirectory);
  reportSize(outputDirectory);
}

exportBundles('web', ['--platform', 'web', '--source-maps']);
if (process.env.API_URL) writeApiUrl('web/dist/index.html', process.env.API_URL);
assertNoDevelopmentModules('web/dist');
reportSize('web/dist');
