import { appStore, simulatedLapsCount } from '@/services/billing/app-store';
import { newId } from '@/services/ids';
import { appStorage } from '@/services/storage/app-storage';
import { secureStorage } from '@/services/storage/secure-storage';
import type { Platform } from './platform';

export const devicePlatform: Platform = {
  storage: appStorage,
  secureStorage,
  appStore,
  simulatedLapsCount,
  newId,
};
