import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { DEFAULT_STEERING_RATIO, GENERIC_SPEC } from '@/lib/alignment/spec';
import { NEEDS_DIAMETER } from '@/lib/specs/read-spec';
import { readSheet, SPEC_LINES, type SpecLine, type SpecSheet, specSheetSchema } from '@/lib/specs/sheet';
import { customersNamed } from '@/state/customers';
import { limitedText } from '@/state/field-limits';
import type { Vehicle, VehicleFields } from '@/state/records';

const EARLIEST_YEAR = 1900;
const STEERING_RATIO = { min: 5, max: 40 };

export const SHARED_NAME = 'Several customers have this name. Tap the one that you mean.';

export type SheetField = SpecLine | 'diameter';
const SHEET_FIELDS: SheetField[] = [...SPEC_LINES, 'diameter'];

const lengthProblem = (text: string): string | undefined =>
  limitedText('specText').safeParse(text).error?.issues[0].message;

/** What is wrong with one field of a sheet. A missing diameter is reported once, at its own field. */
export function sheetProblem(
  sheet: SpecSheet,
  field: SheetField,
  reading = readSheet(sheet),
): string | undefined {
  if (field === 'diameter') return reading.diameterMm?.problem;
  const { problem } = reading.lines[field];
  return lengthProblem(sheet[field]) ?? (problem === NEEDS_DIAMETER ? undefined : problem);
}

const isModelYear = (text: string): boolean =>
  /^\d{4}$/.test(text) && Number(text) >= EARLIEST_YEAR && Number(text) <= new Date().getFullYear() + 2;

/** Manuals print it as "14.5:1" or "14,5 to 1". */
const readRatio = (text: string): number =>
  Number(text.replace(/\s*(:|to)\s*1$/, '').replace(',', '.') || DEFAULT_STEERING_RATIO);

export type SavedVehicleForm = VehicleFields & { typedCustomer: string };

export const vehicleFormSchema = z
  .object({
    make: limitedText('make'),
    model: limitedText('model'),
    year: z
      .string()
      .trim()
      .refine((text) => text === '' || isModelYear(text), 'Type a year in four digits, or leave it empty.'),
    name: limitedText('nickname'),
    customerId: z.string().nullable(),
    /** A name that was typed in place of choosing a customer. */
    typedCustomer: limitedText('customerName').refine((name) => customersNamed(name).length < 2, SHARED_NAME),
    specMode: z.enum(['generic', 'custom']),
    sheet: z.custom<SpecSheet>(),
    steeringRatio: z
      .string()
      .trim()
      .refine(
        (text) => readRatio(text) >= STEERING_RATIO.min && readRatio(text) <= STEERING_RATIO.max,
        `Type a ratio from ${STEERING_RATIO.min} to ${STEERING_RATIO.max}.`,
      ),
  })
  .superRefine(({ make, model, name, specMode, sheet }, context) => {
    if (!make && !model && !name)
      context.addIssue({ code: 'custom', path: ['make'], message: 'Give a make, a model or a nickname.' });
    if (specMode === 'generic') return;
    const reading = readSheet(sheet);
    for (const field of SHEET_FIELDS) {
      const message = sheetProblem(sheet, field, reading);
      if (message) context.addIssue({ code: 'custom', path: ['sheet', field], message });
    }
  })
  .transform(({ year, specMode, sheet, steeringRatio, ...rest }): SavedVehicleForm => ({
    ...rest,
    year: year ? Number(year) : null,
    spec: specMode === 'generic' ? GENERIC_SPEC : readSheet(sheet).spec!,
    // The sheet is kept under generic targets too, so that switching back finds it. Its hidden fields may be too long.
    specText: Object.fromEntries(Object.entries(sheet).filter(([, typed]) => !lengthProblem(String(typed)))),
    steeringRatio: readRatio(steeringRatio),
  }));

type VehicleForm = z.input<typeof vehicleFormSchema>;
export type VehicleFormControl = Control<VehicleForm, unknown, SavedVehicleForm>;

export const formValuesOf = (vehicle: Partial<Vehicle>): VehicleForm => ({
  make: vehicle.make ?? '',
  model: vehicle.model ?? '',
  year: String(vehicle.year ?? ''),
  name: vehicle.name ?? '',
  customerId: vehicle.customerId ?? null,
  typedCustomer: '',
  specMode: vehicle.spec?.mode ?? 'generic',
  sheet: specSheetSchema.parse(vehicle.specText ?? {}),
  steeringRatio: String(vehicle.steeringRatio ?? DEFAULT_STEERING_RATIO),
});
