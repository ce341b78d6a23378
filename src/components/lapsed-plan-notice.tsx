import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePlanRights } from '@/state/plan';

import { Button } from './button';
import { Notice } from './notice';

/** Says why a Mechanic screen cannot be edited. It shows nothing while it can. */
export function LapsedPlanNotice(): ReactElement | null {
  const { mechanicTools, yearlyExpired } = usePlanRights();
  if (mechanicTools !== 'view') return null;
  const cause = yearlyExpired ? 'Your yearly plan has ended' : 'Your plan could not be read';
  return (
    <Notice icon="lock" title="View-only" message={`${cause}, so this can be read but not changed.`}>
      <Button label="See plans" kind="outline" onPress={() => router.push('/plans')} />
    </Notice>
  );
}
