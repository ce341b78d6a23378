import { useMemo } from 'react';

import type { AlignmentResults } from '@/lib/alignment/results';
import { formatMoment } from '@/lib/dates';
import { resultsOf, useAlignmentDetail } from '@/state/alignment-detail';
import { useAlignment } from '@/state/alignments';
import type { Alignment, AlignmentDetail, Vehicle } from '@/state/records';
import { useVehicle, vehicleTitle } from '@/state/vehicles';

export interface MeasuredAlignment {
  alignment: Alignment;
  vehicle: Vehicle;
  detail: AlignmentDetail;
  results: AlignmentResults;
}

export const lapCaption = ({ vehicle, alignment }: MeasuredAlignment): string =>
  `${vehicleTitle(vehicle)} · ${formatMoment(alignment.startedAt)}`;

/** An alignment judged against its vehicle's present spec. `none`: no complete alignment has this id. */
export function useAlignmentResults(
  id: string | undefined,
): MeasuredAlignment | 'loading' | 'unreadable' | 'none' {
  const alignment = useAlignment(id);
  const vehicle = useVehicle(alignment?.vehicleId);
  const detail = useAlignmentDetail(id);
  return useMemo(() => {
    if (!alignment || !vehicle) return 'none';
    if (typeof detail === 'string') return detail;
    return { alignment, vehicle, detail, results: resultsOf(alignment, detail, vehicle) };
  }, [alignment, vehicle, detail]);
}
