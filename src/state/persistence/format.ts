import { z } from 'zod';
import { entitlementSchema } from '@/lib/plans/entitlement';
import {
  alignmentSchema,
  calibrationSchema,
  customerSchema,
  phoneCheckSchema,
  settingsSchema,
  shopProfileSchema,
  vehicleSchema,
} from '../records';
import type { Collections, Singles } from '../store';

/** Raise it with any change that this release would misread or drop, a new field included. */
export const FORMAT_VERSION = 3;

/** With every field at its limit, a page of any collection stays under 1 MB. */
export const RECORDS_PER_PAGE = 100;

export const COLLECTION_SCHEMAS: { [Name in keyof Collections]: z.ZodType<Collections[Name][number]> } = {
  vehicles: vehicleSchema,
  customers: customerSchema,
  alignments: alignmentSchema,
};

/** Each is stored under its own name. */
export const SINGLE_SCHEMAS: { [Name in keyof Singles]: z.ZodType<Singles[Name]> } = {
  settings: settingsSchema,
  shopProfile: shopProfileSchema,
  phoneCheck: phoneCheckSchema,
  calibration: calibrationSchema,
  entitlement: entitlementSchema,
};

export const SECURE_KEY = 'entitlement' satisfies keyof Singles;

export const pageKey = (collection: keyof Collections, page: number): string => `${collection}/${page}`;

export const detailKey = (alignmentId: string): string => `lap/${alignmentId}`;

export const setAsideKey = (index: number, fromKey: string): string => `set-aside/${index}/${fromKey}`;

/** The keys of the form `prefix/number` or `prefix/number/rest`, in order of number. */
export function numberedKeys(keys: readonly string[], prefix: string): { index: number; rest: string }[] {
  const pattern = new RegExp(`^${prefix}/(\\d+)(?:/(.+))?$`);
  return keys
    .flatMap((key) => {
      const match = pattern.exec(key);
      return match ? [{ index: Number(match[1]), rest: match[2] ?? '' }] : [];
    })
    .sort((a, b) => a.index - b.index);
}

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

const envelopeSchema = z.looseObject({ version: z.int().positive() });

type Decoded = { kind: 'current'; data: unknown } | { kind: 'newer' } | { kind: 'damaged' };

export function decode(text: string): Decoded {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { kind: 'newer' } : { kind: 'current', data };
  } catch {
    return { kind: 'damaged' };
  }
}
