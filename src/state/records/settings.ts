import { z } from 'zod';
import { DEFAULT_TOE_DISPLAY, toeDisplaySchema } from '@/lib/alignment/format';
import { PRONG_MARKS, USUAL_MARK } from '@/lib/bracket/dimensions';

export const settingsSchema = z.object({
  safetyAccepted: z.boolean().default(false),
  toeDisplay: toeDisplaySchema.default(DEFAULT_TOE_DISPLAY),
  speechOn: z.boolean().default(true),
  paper: z.enum(['a4', 'letter']).default('letter'),
  /** The rim size that the bracket's guides are shown for. */
  rimSizeIn: z.number().positive().default(17),
  /** Where the bracket's center prong is set. */
  prongMark: z.enum(PRONG_MARKS).default(USUAL_MARK),
  /** How many of the damaged records that were set aside the user has been told of. */
  setAsideSeen: z.int().nonnegative().default(0),
});
export type Settings = z.infer<typeof settingsSchema>;
