import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { DividedCard } from '@/components/divided-card';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { FRONT_PAIR_NOTE, rimCheckText, runoutRows } from '@/lib/alignment/runout-summary';
import { openRimCheck } from '@/services/vehicle-routes';
import type { Alignment } from '@/state/records';
import { rimCheckRefusal } from '@/state/since-lap';
import { useData } from '@/state/store';

import type { ShownResults } from './shown-results';

const TONES = { none: 'neutral', removed: 'good', refused: 'bad' } as const;

function RimCheckOffer({ alignment }: { alignment: Alignment }): ReactElement {
  const refusal = useData((data) => rimCheckRefusal(data, alignment.id));
  return (
    <>
      <AppText variant="small" tone="muted">
        {refusal ??
          'To remove it, roll the car forward half a wheel turn and walk one more lap, before you adjust anything. It counts as part of this alignment.'}
      </AppText>
      {!refusal && (
        <Button label="Check the rims" icon="disc" kind="outline" onPress={() => openRimCheck(alignment)} />
      )}
    </>
  );
}

export function RimCheckSection({
  alignment,
  results: { rimCheck },
  toeDisplay,
}: ShownResults & { alignment: Alignment }): ReactElement {
  return (
    <Section title="Rim check">
      <Notice tone={TONES[rimCheck.state]} message={rimCheckText(rimCheck)} />
      {rimCheck.state === 'none' && <RimCheckOffer alignment={alignment} />}
      {rimCheck.state === 'removed' && (
        <>
          <DividedCard>
            <AppText variant="label" tone="muted">
              What each rim added, and has been taken out
            </AppText>
            {runoutRows(rimCheck.runout, toeDisplay).map(({ label, toe, camber, bent }) => (
              <Row key={label} spread wrap>
                <AppText variant="strong">{label}</AppText>
                <AppText variant="small" digits>
                  Toe {toe} · camber {camber}
                </AppText>
                {bent && <Tag tone="caution" icon="alert-triangle" label="More runout than makers allow" />}
              </Row>
            ))}
          </DividedCard>
          <AppText variant="small" tone="muted">
            {FRONT_PAIR_NOTE}
          </AppText>
        </>
      )}
    </Section>
  );
}
