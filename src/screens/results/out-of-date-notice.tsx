import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { measureAgain, openFromVehicle } from '@/services/vehicle-routes';
import type { Alignment } from '@/state/records';

/** Says that these figures are no longer the car's, and leads to ones that are. */
export function OutOfDateNotice({
  alignment,
  latestId,
}: {
  alignment: Alignment;
  latestId?: string;
}): ReactElement {
  const { id, vehicleId } = alignment;
  return id === latestId ? (
    <Notice icon="tool" title="Adjusted since this lap" message="These figures are from before.">
      <Button label="Check with a new lap" kind="outline" onPress={() => measureAgain(vehicleId)} />
    </Notice>
  ) : (
    <Notice icon="clock" title="Measured again since this lap">
      <Button
        label="Open the latest results"
        kind="outline"
        onPress={() => openFromVehicle(vehicleId, `/alignment/${latestId}`)}
      />
    </Notice>
  );
}
