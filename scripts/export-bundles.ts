import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

/** Runs `expo export` on the Expo project in `projectDirectory`, which writes to its dist/. */
export function exportBundles(projectDirectory: string, exportArguments: string[]): void {
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Points the exported page at `indexPath` to the API at `apiUrl`. */
export function writeApiUrl(indexPath: string, apiUrl: string): void {
  const html = readFileSync(indexPath, 'utf8');
  const element = `<meta name="api-url" content="${new URL(apiUrl).href.replace(/\/$/, '')}" />`;
  writeFileSync(indexPath, html.replace(/<meta name="api-url"[^>]*>/, element));
}
