import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import type { AppServices } from '@/services/app-services';
import { createCommonServices } from '@/services/common-services';
import { createNetInfoConnectivity } from '@/services/native/connectivity';
import { contactPicker } from '@/services/native/contact-picker';
import { createCrashReporter } from '@/services/native/crash-reporter';
import { deleteExportFiles } from '@/services/native/export-files';
import { nativeHaptics } from '@/services/native/haptics';
import { imageSharer } from '@/services/native/image-sharer';
import { nativeKeepAwake } from '@/services/native/keep-awake';
import { nativeLinks } from '@/services/native/links';
import { pdfExporter } from '@/services/native/pdf-exporter';
import { createNativePushGateway } from '@/services/native/push-gateway';
import { nativeSms } from '@/services/native/sms';
import { createKeychainTokenStore } from '@/services/native/token-store';

/** The `extra` section of app.config.js. */
interface AppConfiguration {
  apiUrl: string;
  bugsnag: { apiKey?: string };
}

void SplashScreen.preventAutoHideAsync();
deleteExportFiles();

const { apiUrl, bugsnag } = Constants.expoConfig?.extra as AppConfiguration;
const commonServices = createCommonServices(apiUrl);

const services: AppServices = {
  ...commonServices,
  connectivity: createNetInfoConnectivity(),
  contactPicker,
  crashReporter: createCrashReporter(bugsnag.apiKey),
  haptics: nativeHaptics,
  hideSplashScreen: SplashScreen.hide,
  imageSharer,
  keepAwake: nativeKeepAwake,
  links: nativeLinks,
  pdfExporter,
  pushGateway: createNativePushGateway(commonServices.keyValueStore, commonServices.generateId),
  sms: nativeSms,
  tokenStore: createKeychainTokenStore(),
};

registerRootComponent(() => createElement(App, { services }));
