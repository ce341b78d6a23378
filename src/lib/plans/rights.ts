import { planRank, PLANS, type PlanId, type ProductId } from './catalog';
import type { Entitlement } from './entitlement';

/** What the user may do at one moment. */
export interface PlanRights {
  /** The plan in force; null while the stored one cannot be read. */
  plan: PlanId | null;
  name: string;
  /** Infinity on the Mechanic plans. */
  vehicleLimit: number;
  canMeasure: boolean;
  /** Shop branding, customers, notes and comparison. `view`: what exists can be read, not changed. */
  mechanicTools: 'full' | 'view' | 'none';
  yearlyExpired: boolean;
}

const UNREAD: PlanRights = {
  plan: null,
  name: 'Plan unknown',
  vehicleLimit: 0,
  canMeasure: false,
  mechanicTools: 'view',
  yearlyExpired: false,
};

export function planRights(entitlement: Entitlement | null, now: Date): PlanRights {
  if (entitlement === null) return UNREAD;
  const { expiresAt } = entitlement;
  const yearlyExpired =
    entitlement.plan === 'mech_yearly' && (expiresAt === null || new Date(expiresAt) <= now);
  const plan = yearlyExpired ? entitlement.oneTimePlan : entitlement.plan;
  const terms = PLANS[plan];
  return {
    plan,
    name: terms.name,
    vehicleLimit: terms.vehicles + (terms.takesExtraVehicles ? entitlement.extraVehicles : 0),
    canMeasure: terms.unlimitedLaps || !entitlement.freeAlignmentUsed,
    mechanicTools: terms.mechanicTools ? 'full' : yearlyExpired ? 'view' : 'none',
    yearlyExpired,
  };
}

export const hasRoomForVehicle = (rights: PlanRights, vehicleCount: number): boolean =>
  vehicleCount < rights.vehicleLimit;

/** With more vehicles than the plan allows, the first in line stay in use. `position` counts from 0. */
export const isViewOnlyVehicle = (rights: PlanRights, position: number): boolean =>
  position >= rights.vehicleLimit;

/** Only what would add something is for sale. */
export function canBuy({ plan }: PlanRights, product: ProductId): boolean {
  if (plan === null) return false;
  return product === 'extra_vehicle' ? PLANS[plan].takesExtraVehicles : planRank(product) > planRank(plan);
}
