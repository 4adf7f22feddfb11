import type { AxiosAdapter } from 'axios';

import type { Clock } from '@/shared/types/clock';
import type { Connectivity } from '@/shared/types/connectivity';
import type { Database } from '@/shared/types/database';
import type { Haptics } from '@/shared/types/haptics';
import type { KeyValueStore } from '@/shared/types/key-value-store';
import type { Links } from '@/shared/types/links';

/**
 * Every device capability that the app uses. Each entry point builds one and passes it to `App`.
 * An optional capability is absent in browsers, and the controls that need it are hidden.
 */
export interface AppServices {
  apiUrl: string;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  generateId: () => string;
  haptics?: Haptics;
  httpAdapter: AxiosAdapter;
  keyValueStore: KeyValueStore;
  links: Links;
  openDatabase: () => Promise<Database>;
}
