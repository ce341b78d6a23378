import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { askToConfirm } from '@/components/confirm-dialog';
import { goBack } from '@/services/go-back';
import type { Vehicle } from '@/state/records';
import { deleteVehicle, vehicleTitle } from '@/state/vehicles';

export function DeleteVehicleButton({
  vehicle,
  lapCount,
}: {
  vehicle: Vehicle;
  lapCount: number;
}): ReactElement {
  async function confirmAndDelete(): Promise<void> {
    const laps = lapCount === 1 ? 'its alignment' : `its ${lapCount} alignments`;
    const confirmed = await askToConfirm({
      title: 'Delete this vehicle?',
      message: `${vehicleTitle(vehicle)}${lapCount > 0 ? ` and ${laps}` : ''} will be deleted. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    goBack();
    deleteVehicle(vehicle.id);
  }

  return <Button label="Delete vehicle" kind="danger" icon="trash-2" onPress={confirmAndDelete} />;
}
