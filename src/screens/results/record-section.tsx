import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/link-row';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import type { MeasuredAlignment } from '@/hooks/use-alignment-results';
import { capitalized } from '@/lib/alignment/values';
import { usePlanRights } from '@/state/plan';

export function RecordSection({ alignment, vehicle, detail }: MeasuredAlignment): ReactElement {
  const tag = (label: string): ReactElement => (
    <Row>
      <Tag label={label} />
    </Row>
  );
  const planTag = usePlanRights().mechanicTools === 'none' && tag('Mechanic plans');
  return (
    <Section title="For the record">
      <LinkRow
        icon="edit-3"
        title="Notes"
        detail={
          detail.notes.replace(/\s+/g, ' ') || 'Add notes for the report, and label this lap before or after.'
        }
        onPress={() => router.push(`/alignment/${alignment.id}/notes`)}
      >
        {alignment.label ? tag(capitalized(alignment.label)) : planTag}
      </LinkRow>
      <LinkRow
        icon="bar-chart-2"
        title="Compare"
        detail="See what changed between two alignments of this vehicle."
        onPress={() => router.push(`/vehicle/${vehicle.id}/compare?alignmentId=${alignment.id}`)}
      >
        {planTag}
      </LinkRow>
    </Section>
  );
}
