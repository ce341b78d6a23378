import { PLANS, type ProductId } from './catalog';
import { canBuy, type PlanRights } from './rights';

/** What brought the user to Plans: the Mechanic plans' tools, or room for another vehicle. */
export type Need = 'mechanic' | 'vehicle';

/** From the least to buy to the most. */
const OFFERS = ['diyer', 'extra_vehicle', 'garage', 'mech_yearly', 'mech_pro', 'free'] as const;

function meets(
  product: ProductId,
  need: Need | undefined,
  vehicleCount: number,
  rights: PlanRights,
): boolean {
  const { mechanicTools, vehicles } =
    product === 'extra_vehicle'
      ? { mechanicTools: false, vehicles: rights.vehicleLimit + 1 }
      : PLANS[product];
  return need === 'mechanic' ? mechanicTools : need !== 'vehicle' || vehicles > vehicleCount;
}

/** Every product: first those for sale that meet the need, then the others for sale, then the rest. */
export function offersFor(rights: PlanRights, vehicleCount: number, need?: Need): ProductId[] {
  // Someone who has had the Mechanic tools is offered them again, unless they came for something else.
  const wanted = need ?? (rights.mechanicTools === 'none' ? undefined : 'mechanic');
  const rank = (product: ProductId): number =>
    canBuy(rights, product) ? Number(!meets(product, wanted, vehicleCount, rights)) : 2;
  return [...OFFERS].sort((a, b) => rank(a) - rank(b));
}
