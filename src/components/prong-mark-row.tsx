import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatMark } from '@/lib/bracket/words';
import { useData } from '@/state/store';

import { LinkRow } from './link-row';

/** The rim size that the app takes the bracket to be set for. */
export function ProngMarkRow(): ReactElement {
  const mark = useData((data) => data.settings.prongMark);
  return (
    <LinkRow
      icon="disc"
      title={`Bracket set for ${formatMark(mark)} rims`}
      detail="Another size? Move the center prong."
      onPress={() => router.push('/get-bracket/rim-size')}
    />
  );
}
