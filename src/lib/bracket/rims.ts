import { z } from 'zod';

import { RIM_SIZES } from './dimensions';

/** A vehicle's rim sizes in inches. They differ on staggered wheels. */
export const rimsSchema = z.object({ front: z.literal(RIM_SIZES), rear: z.literal(RIM_SIZES) });
export type Rims = z.infer<typeof rimsSchema>;

export const formatRims = ({ front, rear }: Rims): string =>
  front === rear ? `${front} in rims` : `${front} and ${rear} in rims`;
