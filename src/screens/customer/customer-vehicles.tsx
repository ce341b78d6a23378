import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { VehicleRow } from '@/components/vehicle-row';
import { useLatestAlignments } from '@/state/alignments';
import { useCustomerVehicles } from '@/state/customers';

export function CustomerVehicles({
  customerId,
  editable,
}: {
  customerId: string;
  editable: boolean;
}): ReactElement {
  const vehicles = useCustomerVehicles(customerId);
  const latest = useLatestAlignments();
  return (
    <Section
      title="Vehicles"
      detail={vehicles.length === 0 ? 'None yet. A saved vehicle is linked from its Edit page.' : undefined}
    >
      {vehicles.map((vehicle) => (
        <VehicleRow key={vehicle.id} vehicle={vehicle} latest={latest.get(vehicle.id)} />
      ))}
      {editable && (
        <Button
          label="Add vehicle"
          kind="outline"
          icon="plus"
          onPress={() => router.push(`/vehicle/new?customerId=${customerId}`)}
        />
      )}
    </Section>
  );
}
