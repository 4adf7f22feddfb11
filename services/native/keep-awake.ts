import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeGateway } from '@/shared/types/keep-awake';

export const nativeKeepAwake: KeepAwakeGateway = {
  activate: activateKeepAwakeAsync,
  deactivate: deactivateKeepAwake,
};
