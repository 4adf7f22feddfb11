import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createSocketLiveUpdates } from './api/socket-live-updates';
import type { AppServices } from './app-services';

type CommonServices = Pick<
  AppServices,
  | 'apiUrl'
  | 'clock'
  | 'generateId'
  | 'httpAdapter'
  | 'keyValueStore'
  | 'liveUpdates'
  | 'openDatabase'
>;

const DATABASE_NAME = 'saltbush.db';

/** The capabilities whose libraries work the same on a phone and in a browser. */
export function createCommonServices(apiUrl: string): CommonServices {
  return {
    apiUrl,
    clock: { now: () => new Date() },
    generateId: randomUUID,
    httpAdapter: axios.getAdapter('xhr'),
    keyValueStore: AsyncStorage,
    liveUpdates: createSocketLiveUpdates(apiUrl),
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
  };
}
