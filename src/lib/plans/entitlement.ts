import { z } from 'zod';
import { PLAN_IDS, planRank, type PlanId, type ProductId } from './catalog';

/** Keeps the record under the secure store's 2 KB. */
const LICENSE_TOKEN_LENGTH = 1000;

export const entitlementSchema = z.object({
  /** The highest plan ever bought. `planRights` gives the one in force. */
  plan: z.enum(PLAN_IDS),
  /** The highest plan that never expires: what the yearly plan falls back to. */
  oneTimePlan: z.enum(PLAN_IDS).exclude(['mech_yearly']),
  extraVehicles: z.int().nonnegative(),
  /** When the yearly plan ends. */
  expiresAt: z.iso.datetime().nullable(),
  licenseToken: z.string().max(LICENSE_TOKEN_LENGTH),
  freeAlignmentUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  oneTimePlan: 'free',
  extraVehicles: 0,
  expiresAt: null,
  licenseToken: '',
  freeAlignmentUsed: false,
};

/** `token` is the store's id for the transaction. */
export type Receipt =
  | { productId: Exclude<ProductId, 'mech_yearly'>; token: string }
  | { productId: 'mech_yearly'; token: string; expiresAt: Date };

const higher = <Plan extends PlanId>(a: Plan, b: Plan): Plan => (planRank(b) > planRank(a) ? b : a);

/** Adds one new purchase. Nothing that was owned is ever taken away. */
export function withPurchase(owned: Entitlement, receipt: Receipt): Entitlement {
  if (receipt.productId === 'extra_vehicle') return { ...owned, extraVehicles: owned.extraVehicles + 1 };
  const plan = higher(owned.plan, receipt.productId);
  const licenseToken =
    plan === receipt.productId ? receipt.token.slice(0, LICENSE_TOKEN_LENGTH) : owned.licenseToken;
  if (receipt.productId !== 'mech_yearly') {
    return { ...owned, plan, licenseToken, oneTimePlan: higher(owned.oneTimePlan, receipt.productId) };
  }
  if (owned.expiresAt !== null && new Date(owned.expiresAt) >= receipt.expiresAt) return owned;
  return { ...owned, plan, licenseToken, expiresAt: receipt.expiresAt.toISOString() };
}

/** Adds everything that the store says is owned. Restoring twice gives no more than restoring once. */
export function withRestored(owned: Entitlement, receipts: Receipt[]): Entitlement {
  const extras = receipts.filter((receipt) => receipt.productId === 'extra_vehicle');
  return {
    ...receipts.reduce(withPurchase, owned),
    extraVehicles: Math.max(owned.extraVehicles, new Set(extras.map((extra) => extra.token)).size),
  };
}
