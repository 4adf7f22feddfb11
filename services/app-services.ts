import type { AxiosAdapter } from 'axios';

import type { Clock } from '@/shared/types/clock';
import type { Connectivity } from '@/shared/types/connectivity';
import type { ContactPicker } from '@/shared/types/contact-picker';
import type { CrashReporter } from '@/shared/types/crash-reporter';
import type { Database } from '@/shared/types/database';
import type { Haptics } from '@/shared/types/haptics';
import type { ImageSharer } from '@/shared/types/image-sharer';
import type { KeepAwakeGateway } from '@/shared/types/keep-awake';
import type { KeyValueStore } from '@/shared/types/key-value-store';
import type { Links } from '@/shared/types/links';
import type { LiveUpdates } from '@/shared/types/live-updates';
import type { PdfExporter } from '@/shared/types/pdf-exporter';
import type { PushGateway } from '@/shared/types/push-gateway';
import type { SmsGateway } from '@/shared/types/sms';
import type { TokenStore } from '@/shared/types/token-store';

/**
 * Every device capability that the app uses. Each entry point builds one and passes it to `App`.
 * Where an optional capability is absent, the controls that need it are hidden.
 */
export interface AppServices {
  apiUrl: string;
  clock: Clock;
  connectivity: Connectivity;
  contactPicker?: ContactPicker;
  crashReporter?: CrashReporter;
  /** Returns a random UUID. */
  generateId: () => string;
  haptics?: Haptics;
  hideSplashScreen?: () => void;
  httpAdapter: AxiosAdapter;
  imageSharer: ImageSharer;
  keepAwake?: KeepAwakeGateway;
  keyValueStore: KeyValueStore;
  links: Links;
  liveUpdates: LiveUpdates;
  openDatabase: () => Promise<Database>;
  pdfExporter: PdfExporter;
  pushGateway?: PushGateway;
  /** Restarts the whole app, where a failed start-up cannot be retried in place. */
  restartApp?: () => void;
  sms?: SmsGateway;
  /** The user's text size preference, where the platform does not apply it by itself. */
  textScale?: number;
  tokenStore: TokenStore;
}
