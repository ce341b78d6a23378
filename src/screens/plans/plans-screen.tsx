import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Tag } from '@/components/tag';
import { PLANS, PRODUCT_IDS, type ProductId, productName } from '@/lib/plans/catalog';
import { canBuy } from '@/lib/plans/rights';
import { appStore } from '@/services/billing/app-store';
import type { Product } from '@/services/billing/billing';
import { TestStore } from '@/services/billing/test-store';
import { showToast } from '@/services/toast';
import { currentRights, usePlanRights } from '@/state/plan';
import { buy, restorePurchases } from '@/state/purchases';

import { CurrentPlan } from './current-plan';
import { setbackOf, UNAVAILABLE } from './plan-wording';
import { ProductCard } from './product-card';
import { TestStoreChoice } from './test-store-choice';

type Request = ProductId | 'restore';

const forMechanics = (product: ProductId): number =>
  Number(product !== 'extra_vehicle' && PLANS[product].mechanicTools);
const MECHANIC_FIRST = [...PRODUCT_IDS].sort((a, b) => forMechanics(b) - forMechanics(a));

function successOf(request: Request): string {
  if (request === 'extra_vehicle') return 'You have room for one more vehicle.';
  return `${request === 'restore' ? 'Purchases restored. ' : ''}Your plan is ${currentRights().name}.`;
}

export function PlansScreen(): ReactElement {
  const rights = usePlanRights();
  const { for: wanted } = useLocalSearchParams<{ for?: 'mechanic' | 'vehicle' }>();
  // Settled once, so that a purchase does not move another plan's button under the finger.
  const [order] = useState(
    wanted === 'mechanic' || rights.mechanicTools !== 'none' ? MECHANIC_FIRST : PRODUCT_IDS,
  );
  const [products, setProducts] = useState<Product[]>([]);
  const [pending, setPending] = useState<Request | null>(null);

  useEffect(() => {
    // Offline the plans are listed without prices; the store shows its own before it charges.
    appStore?.getProducts().then(setProducts, () => {});
  }, []);

  async function ask(request: Request): Promise<void> {
    setPending(request);
    const outcome = await (request === 'restore' ? restorePurchases() : buy(request));
    setPending(null);
    const setback = setbackOf(outcome);
    if (setback !== null) showToast('error', setback);
    if (outcome.kind === 'done') showToast('success', successOf(request));
  }

  const asking = (request: Request): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: pending === request,
    disabled: pending !== null,
    onPress: () => void ask(request),
  });

  const needsRestore = rights.mechanicTools === 'view';
  const restore = appStore !== null && (
    <Button label="Restore purchases" kind="outline" icon="refresh-cw" {...asking('restore')} />
  );

  return (
    <Page
      eyebrow="Vehicles and measuring"
      title="Plans"
      corner={appStore instanceof TestStore && <Tag label="Test store: charges nothing" tone="accent" />}
    >
      <CurrentPlan wantsRoom={wanted === 'vehicle'} />
      {needsRestore && restore}
      {appStore === null && <Notice tone="caution" message={UNAVAILABLE} />}
      {order.map((product) => (
        <ProductCard
          key={product}
          product={product}
          isCurrent={product === rights.plan}
          price={products.find(({ id }) => id === product)?.price}
        >
          {appStore !== null && canBuy(rights, product) && (
            <Button label={`Buy ${productName(product)}`} {...asking(product)} />
          )}
        </ProductCard>
      ))}
      {!needsRestore && restore}
      {appStore instanceof TestStore && <TestStoreChoice store={appStore} />}
    </Page>
  );
}
