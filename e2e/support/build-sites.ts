/** Builds the sites that the browser tests open: both, or those named as arguments (dev, web). */
import { exportBundles, writeApiUrl } from '@/scripts/export-bundles';

import { API_URL, SITE_DIRECTORY } from './environment';

const requestedProjects = process.argv.slice(2);

for (const project of requestedProjects.length > 0 ? requestedProjects : ['dev', 'web']) {
  console.log(`Building ${project}/${SITE_DIRECTORY}`);
  exportBundles(project, ['--platform', 'web', '--output-dir', SITE_DIRECTORY]);
  writeApiUrl(`${project}/${SITE_DIRECTORY}/index.html`, API_URL);
}
