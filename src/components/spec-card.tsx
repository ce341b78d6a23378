import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Card } from './card';
import { ValueRow } from './value-row';
import { formatRange } from '@/lib/alignment/format';
import type { VehicleSpec } from '@/lib/alignment/spec';
import { rangesOf, SPEC_LINE_NAMES, SPEC_LINES } from '@/lib/specs/sheet';

export function SpecCard({ spec }: { spec: VehicleSpec }): ReactElement {
  const ranges = rangesOf(spec);
  return (
    <Card>
      {SPEC_LINES.map((line) => (
        <ValueRow key={line} label={SPEC_LINE_NAMES[line]} value={formatRange(ranges[line])} />
      ))}
      <AppText variant="small" tone="muted">
        Toe is the axle’s total, and positive is toe-in.
        {spec.mode === 'generic' &&
          ' Some healthy cars are outside generic targets, so use your manual’s specs if you can.'}
      </AppText>
    </Card>
  );
}
