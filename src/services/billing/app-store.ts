import { appStorage } from '../storage/app-storage';
import type { Billing } from './billing';
import { TestStore } from './test-store';

/** A release build has no store, and sells nothing, until an adapter takes the place of `null`. */
export const appStore: Billing | null = __DEV__ ? new TestStore(appStorage) : null;

export const simulatedLapsCount: boolean = false;
