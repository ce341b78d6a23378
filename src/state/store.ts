import { create } from 'zustand';
import { FREE_ENTITLEMENT, type Entitlement } from '@/lib/plans/entitlement';
import {
  settingsSchema,
  shopProfileSchema,
  type Alignment,
  type AlignmentDetail,
  type Calibration,
  type Customer,
  type PhoneCheck,
  type Settings,
  type ShopProfile,
  type Vehicle,
} from './records';

/** Each list is in the order of creation, oldest first. */
export interface Collections {
  vehicles: Vehicle[];
  customers: Customer[];
  alignments: Alignment[];
}

export interface Singles {
  settings: Settings;
  shopProfile: ShopProfile;
  phoneCheck: PhoneCheck | null;
  calibration: Calibration | null;
  /** Null while it cannot be read. */
  entitlement: Entitlement | null;
}

export interface DataState extends Collections, Singles {
  /** Nothing is written unless `ready`. `newer`: a later version of the app wrote the stored data. */
  status: 'loading' | 'unreadable' | 'newer' | 'ready';
  /** By alignment id, for those opened since launch. */
  details: Record<string, AlignmentDetail | 'unreadable' | undefined>;
  /** Keys that could not be read, and so are never written. */
  unreadKeys: string[];
  /** The keys that damaged records were found under, in the order found. */
  setAsideFrom: string[];
  /** Laps whose readings were missing at launch. */
  unfinishedSaves: number;
  /** A write has failed and is being tried again. */
  saveFailing: boolean;
  /** Rises when a change fails for the first time, not with each retry. */
  failedSaves: number;
}

export const INITIAL_DATA: DataState = {
  vehicles: [],
  customers: [],
  alignments: [],
  settings: settingsSchema.parse({}),
  shopProfile: shopProfileSchema.parse({}),
  phoneCheck: null,
  calibration: null,
  entitlement: FREE_ENTITLEMENT,
  status: 'loading',
  details: {},
  unreadKeys: [],
  setAsideFrom: [],
  unfinishedSaves: 0,
  saveFailing: false,
  failedSaves: 0,
};

/** Read with a selector; change only through the actions in this folder, which also save. */
export const useData = create<DataState>(() => INITIAL_DATA);
