import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/link-row';
import { Notice } from '@/components/notice';
import type { MeasuredAlignment } from '@/hooks/use-alignment-results';
import { GENERIC_TARGETS_NOTE } from '@/lib/alignment/findings';
import { useIsViewOnly } from '@/state/vehicles';

import { ConfidenceReasons } from './confidence-reasons';

const CONFIDENCE_TONES = { High: 'neutral', Medium: 'caution', Low: 'bad' } as const;

/** How far to trust the figures, and what they are judged against. */
export function ResultNotices({ vehicle, results }: MeasuredAlignment): ReactElement {
  const { confidence, spec } = results;
  const isViewOnly = useIsViewOnly(vehicle.id);
  const generic = isViewOnly ? (
    <Notice message={GENERIC_TARGETS_NOTE} />
  ) : (
    <LinkRow
      icon="book-open"
      title="Enter this car’s specs"
      detail={GENERIC_TARGETS_NOTE}
      onPress={() => router.push(`/vehicle/${vehicle.id}/edit`)}
    />
  );
  return (
    <>
      <Notice
        icon="shield"
        tone={CONFIDENCE_TONES[confidence.level]}
        title={`${confidence.level} confidence in this lap`}
      >
        <ConfidenceReasons confidence={confidence} />
      </Notice>
      {spec.mode === 'generic' && generic}
    </>
  );
}
