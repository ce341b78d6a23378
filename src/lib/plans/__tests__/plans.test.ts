import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PLAN_IDS, planRank, PRODUCT_IDS } from '../catalog';
import { entitlementSchema, FREE_ENTITLEMENT, withPurchase, withRestored } from '../entitlement';
import { canBuy, hasRoomForVehicle, isViewOnlyVehicle, planRights } from '../rights';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const NOW = new Date('2027-01-01T12:00:00Z');
const NEXT_YEAR = new Date('2028-01-01T12:00:00Z');

const receipt = (productId, expiresAt = NEXT_YEAR) => ({ productId, token: productId, expiresAt });
const owning = (...products) => products.map((id) => receipt(id)).reduce(withPurchase, FREE_ENTITLEMENT);

const anyDate = fc.date({ min: new Date('2025-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
const anyReceipt = fc.record({
  productId: fc.constantFrom(...PRODUCT_IDS),
  token: fc.uuid(),
  expiresAt: anyDate,
});
const anyReceipts = fc.uniqueArray(anyReceipt, { maxLength: 6, selector: ({ token }) => token });
const anyEntitlement = fc
  .tuple(anyReceipts, fc.boolean())
  .map(([receipts, freeAlignmentUsed]) =>
    receipts.reduce(withPurchase, { ...FREE_ENTITLEMENT, freeAlignmentUsed }),
  );

function expectNoLess(after, before) {
  expect(planRank(after.plan)).toBeGreaterThanOrEqual(planRank(before.plan));
  expect(after.vehicleLimit).toBeGreaterThanOrEqual(before.vehicleLimit);
  expect(Number(after.canMeasure)).toBeGreaterThanOrEqual(Number(before.canMeasure));
  const order = ['none', 'view', 'full'];
  expect(order.indexOf(after.mechanicTools)).toBeGreaterThanOrEqual(order.indexOf(before.mechanicTools));
}

describe('limits', () => {
  test.each([
    ['free', 1, 1, false, 'none'],
    ['diyer', 1, 3, true, 'none'],
    ['garage', 5, 7, true, 'none'],
    ['mech_yearly', Infinity, Infinity, true, 'full'],
    ['mech_pro', Infinity, Infinity, true, 'full'],
  ])(
    '%s holds %d vehicles, and %d with two extra',
    (plan, vehicleLimit, withExtras, canMeasure, mechanicTools) => {
      const rights = planRights({ ...owning(plan), freeAlignmentUsed: true }, NOW);
      expect(rights).toMatchObject({ plan, vehicleLimit, canMeasure, mechanicTools });
      expect(planRights(owning(plan, 'extra_vehicle', 'extra_vehicle'), NOW).vehicleLimit).toBe(withExtras);
    },
  );

  test('the last vehicle that fits is usable, and the next is not', () => {
    const rights = planRights(owning('garage'), NOW);
    expect([4, 5].map((count) => hasRoomForVehicle(rights, count))).toEqual([true, false]);
    expect([4, 5].map((position) => isViewOnlyVehicle(rights, position))).toEqual([false, true]);
  });

  test('the yearly plan ends on its date, and falls back to the one-time plan with its extra vehicles', () => {
    const owned = owning('garage', 'extra_vehicle', 'mech_yearly');
    expect(planRights(owned, new Date(+NEXT_YEAR - 1)).plan).toBe('mech_yearly');
    expect(planRights(owned, NEXT_YEAR)).toMatchObject({
      plan: 'garage',
      vehicleLimit: 6,
      mechanicTools: 'view',
    });
    expect(planRights(owning('mech_yearly'), NEXT_YEAR).plan).toBe('free');
  });

  test('extra vehicles are sold on DIYer and Garage only', () => {
    const sold = PLAN_IDS.filter((plan) => canBuy(planRights(owning(plan), NOW), 'extra_vehicle'));
    expect(sold).toEqual(['diyer', 'garage']);
  });

  test('the longest token leaves the record under 2 KB', () => {
    const owned = withPurchase(FREE_ENTITLEMENT, { ...receipt('mech_yearly'), token: 'x'.repeat(9000) });
    expect(JSON.stringify(entitlementSchema.parse(owned)).length).toBeLessThan(1500);
  });
});

describe('for any purchases, at any date', () => {
  test('a purchase or a restore never lowers anything', () => {
    fc.assert(
      fc.property(anyEntitlement, anyReceipt, anyReceipts, anyDate, (owned, bought, restored, now) => {
        for (const after of [withPurchase(owned, bought), withRestored(owned, restored)]) {
          expect(entitlementSchema.parse(after)).toEqual(after);
          expect(after.freeAlignmentUsed).toBe(owned.freeAlignmentUsed);
          expectNoLess(planRights(after, now), planRights(owned, now));
        }
      }),
    );
  });

  test('the plan in force is the best one owned that has not expired', () => {
    fc.assert(
      fc.property(anyReceipts, anyDate, (receipts, now) => {
        const live = receipts.filter(
          ({ productId, expiresAt }) => productId !== 'mech_yearly' || expiresAt > now,
        );
        const best = PLAN_IDS.findLast((plan) => live.some(({ productId }) => productId === plan)) ?? 'free';
        expect(planRights(receipts.reduce(withPurchase, FREE_ENTITLEMENT), now).plan).toBe(best);
      }),
    );
  });

  test('restoring, in any order and however often, gives what buying gave', () => {
    fc.assert(
      fc.property(anyReceipts, anyDate, (receipts, now) => {
        const bought = receipts.reduce(withPurchase, FREE_ENTITLEMENT);
        const restored = withRestored(FREE_ENTITLEMENT, [...receipts, ...receipts].reverse());
        for (const each of [restored, withRestored(restored, receipts), withRestored(bought, receipts)]) {
          expect(planRights(each, now)).toEqual(planRights(bought, now));
        }
      }),
    );
  });

  test('a product is for sale only when it adds something', () => {
    fc.assert(
      fc.property(anyEntitlement, fc.constantFrom(...PRODUCT_IDS), (owned, product) => {
        const before = planRights(owned, NOW);
        const after = planRights(withPurchase(owned, receipt(product)), NOW);
        const adds = after.plan !== before.plan || after.vehicleLimit > before.vehicleLimit;
        expect(canBuy(before, product)).toBe(adds);
      }),
    );
  });
});
