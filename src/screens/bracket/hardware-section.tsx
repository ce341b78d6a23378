import type { ReactElement } from 'react';

import { Section } from '@/components/section';
import { HARDWARE } from '@/lib/bracket/parts';

import { ValueCard } from './value-card';

export function HardwareSection(): ReactElement {
  return (
    <Section
      title="Hardware"
      detail="From any hardware store. The parts hold the bolts and nuts, so fingers do the rest."
    >
      <ValueCard rows={HARDWARE.map(({ name, count }) => [name, `× ${count}`])} />
    </Section>
  );
}
