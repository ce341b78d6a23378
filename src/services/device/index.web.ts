import { useMemo } from 'react';

import { useDemo } from '../sensors/demo-settings';

/** Each simulated phone is a model of its own, so that one's calibration is not used for another. */
export function useDevice(): { deviceModel: string; simulated: boolean } {
  const phone = useDemo((demo) => demo.phone);
  return useMemo(() => ({ deviceModel: `Simulator (${phone})`, simulated: true }), [phone]);
}
