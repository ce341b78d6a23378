import { z } from 'zod';
import { COLLECTION_SCHEMAS } from '../persistence/format';
import { alignmentSchema, settingsSchema, shopProfileSchema } from '../records';
import type { Collections } from '../store';

/** The collections whose records stand alone. An alignment goes with its detail. */
export type PlainCollections = Omit<Collections, 'alignments'>;

export const PLAIN_COLLECTIONS = Object.keys(COLLECTION_SCHEMAS).filter(
  (name) => name !== 'alignments',
) as (keyof PlainCollections)[];

/** The shop profile with its logo in place of the name of the logo's file. */
const shopSchema = shopProfileSchema.omit({ logoUri: true }).extend({
  logo: z
    .string()
    .regex(/^data:image\/png;base64,[A-Za-z0-9+/]+=*$/)
    .nullable(),
});
export type Shop = z.infer<typeof shopSchema>;

/** Its id becomes a key, and the name of a file in the second copy. */
const summarySchema = alignmentSchema.refine(({ id }) => /^[A-Za-z0-9-]{1,64}$/.test(id));

/** A detail is checked apart, and only if it is needed: details are nearly all of a backup. */
const lapSchema = z.object({ summary: summarySchema, detail: z.looseObject({}).nullable() });

/** One line of a backup. Records are checked by the schemas that they are stored with. */
export const entrySchema = z
  .object({
    settings: settingsSchema,
    shop: shopSchema,
    collection: z.enum(PLAIN_COLLECTIONS),
    records: z.array(z.unknown()),
    laps: z.array(lapSchema),
  })
  .partial();
export type Entry = z.infer<typeof entrySchema>;
