import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PlanRights } from '@/lib/plans/rights';
import { usePlanRights } from '@/state/plan';

import { Button } from './button';
import { Notice } from './notice';

function causeOf({ plan, name, yearlyExpired }: PlanRights): string {
  if (plan === null) return 'Your plan could not be read';
  return yearlyExpired ? 'Your yearly plan has ended' : `The ${name} plan does not cover it`;
}

/** Says why what is on the screen cannot be changed. */
export function ViewOnlyNotice(): ReactElement {
  return (
    <Notice
      icon="lock"
      title="View-only"
      message={`${causeOf(usePlanRights())}, so this can be read but not changed.`}
    >
      <Button label="See plans" kind="outline" onPress={() => router.push('/plans')} />
    </Notice>
  );
}
