import { hasRoomForVehicle, isViewOnlyVehicle } from '@/lib/plans/rights';
import { alignmentsRemoved } from './alignments';
import { findById, withChanged } from './lists';
import { commit, platform } from './persistence/session';
import { currentRights, usePlanRights } from './plan';
import { vehicleFieldsSchema, type Vehicle, type VehicleFields } from './records';
import { useData } from './store';

/** The nickname, or else the year, make and model. */
export const vehicleTitle = (vehicle: Vehicle): string => vehicle.name || vehicleDescription(vehicle);

export const vehicleDescription = ({ year, make, model }: Vehicle): string =>
  [year, make, model].filter(Boolean).join(' ');

export const useVehicle = (id: string | undefined): Vehicle | undefined =>
  useData(({ vehicles }) => findById(vehicles, id));

export function useHasRoomForVehicle(): boolean {
  const count = useData(({ vehicles }) => vehicles.length);
  return hasRoomForVehicle(usePlanRights(), count);
}

const positionOf = (vehicles: Vehicle[], id: string): number => vehicles.findIndex((each) => each.id === id);

/** Past the plan's limit, a vehicle can be read and deleted, but not edited or measured. */
export function useIsViewOnly(id: string): boolean {
  const position = useData(({ vehicles }) => positionOf(vehicles, id));
  return isViewOnlyVehicle(usePlanRights(), position);
}

/** The new vehicle's id, or null when the plan has no room for it. */
export function addVehicle(fields: VehicleFields): string | null {
  const { vehicles } = useData.getState();
  if (!hasRoomForVehicle(currentRights(), vehicles.length)) return null;
  const id = platform().newId();
  const vehicle = { ...vehicleFieldsSchema.parse(fields), id, createdAt: new Date().toISOString() };
  commit({ vehicles: [...vehicles, vehicle] });
  return id;
}

/** False when the vehicle is gone or view-only. */
export function updateVehicle(id: string, fields: Partial<VehicleFields>): boolean {
  const { vehicles } = useData.getState();
  const position = positionOf(vehicles, id);
  if (position < 0 || isViewOnlyVehicle(currentRights(), position)) return false;
  commit({
    vehicles: withChanged(vehicles, id, vehicleFieldsSchema.parse({ ...vehicles[position], ...fields })),
  });
  return true;
}

/** The vehicle goes last, so that an interrupted deletion can be finished from the screen. */
export function deleteVehicle(id: string): void {
  commit({
    ...alignmentsRemoved(({ vehicleId }) => vehicleId === id),
    vehicles: useData.getState().vehicles.filter((vehicle) => vehicle.id !== id),
  });
}
