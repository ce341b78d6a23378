import { rimCheckRefusal as refusal } from './car-account';
import { useData, type Collections } from './store';

export const rimCheckRefusal = (
  data: Pick<Collections, 'alignments'>,
  id: string,
  now = new Date(),
): string | null => refusal({ vehicles: useData.getState().vehicles, ...data }, id, now);
