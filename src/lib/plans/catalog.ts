/** From least to most: a purchase only ever moves a user down this list. */
export const PLAN_IDS = ['free', 'diyer', 'garage', 'mech_yearly', 'mech_pro'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PRODUCT_IDS = [...PLAN_IDS, 'extra_vehicle'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

interface PlanTerms {
  name: string;
  payment: 'none' | 'once' | 'yearly';
  vehicles: number;
  takesExtraVehicles: boolean;
  unlimitedLaps: boolean;
  /** Shop branding, customers, notes and comparison. */
  mechanicTools: boolean;
}

const OWNER = {
  payment: 'once',
  takesExtraVehicles: true,
  unlimitedLaps: true,
  mechanicTools: false,
} as const;
const MECHANIC = { vehicles: Infinity, takesExtraVehicles: false, unlimitedLaps: true, mechanicTools: true };

export const PLANS: Record<PlanId, PlanTerms> = {
  free: {
    name: 'Free',
    payment: 'none',
    vehicles: 1,
    takesExtraVehicles: false,
    unlimitedLaps: false,
    mechanicTools: false,
  },
  diyer: { ...OWNER, name: 'DIYer', vehicles: 1 },
  garage: { ...OWNER, name: 'Garage', vehicles: 5 },
  mech_yearly: { ...MECHANIC, name: 'Mobile Mechanic', payment: 'yearly' },
  mech_pro: { ...MECHANIC, name: 'Mobile Mechanic Pro', payment: 'once' },
};

export const planRank = (plan: PlanId): number => PLAN_IDS.indexOf(plan);

export const productName = (product: ProductId): string =>
  product === 'extra_vehicle' ? 'Extra vehicle' : PLANS[product].name;
