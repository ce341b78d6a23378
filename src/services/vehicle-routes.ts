import { type Href, router } from 'expo-router';

/** Opens a screen straight over its vehicle's, so that Back does not lead through results that are out of date. */
export function openFromVehicle(vehicleId: string, href: Href): void {
  router.dismissTo(`/vehicle/${vehicleId}`);
  router.push(href);
}

export const measureAgain = (vehicleId: string): void =>
  openFromVehicle(vehicleId, `/vehicle/${vehicleId}/lap`);

export const openRimCheck = ({ id, vehicleId }: { id: string; vehicleId: string }): void =>
  router.push(`/vehicle/${vehicleId}/lap?rimCheckOf=${id}`);
