import type { AppServices } from '@/services/app-services';
import { createCommonServices } from '@/services/common-services';

import { browserConnectivity } from './gateways/connectivity';
import { openInSingleTab } from './gateways/database';
import { imageSharer } from './gateways/image-sharer';
import { createBrowserKeepAwake } from './gateways/keep-awake';
import { browserLinks } from './gateways/links';
import { pdfExporter } from './gateways/pdf-exporter';
import { createBrowserTokenStore } from './gateways/token-store';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** The address is in index.html and not in the bundle, so one build serves any deployment. */
function getApiUrl(): string {
  const element = document.querySelector<HTMLMetaElement>('meta[name="api-url"]');
  if (element === null) throw new Error('index.html has no <meta name="api-url"> element.');
  return element.content;
}

function getTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

export function createBrowserServices(): AppServices {
  const commonServices = createCommonServices(getApiUrl());
  return {
    ...commonServices,
    connectivity: browserConnectivity,
    imageSharer,
    keepAwake: createBrowserKeepAwake(),
    links: browserLinks,
    openDatabase: openInSingleTab(commonServices.openDatabase),
    pdfExporter,
    restartApp: () => location.reload(),
    textScale: getTextScale(),
    tokenStore: createBrowserTokenStore(),
  };
}
