import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AlignmentGate, ReadingsPending } from '@/components/alignment-gate';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { Page } from '@/components/page';
import { PaperPicker } from '@/components/paper-picker';
import { SimulatedTag } from '@/components/simulated-tag';
import { ValueRow } from '@/components/value-row';
import type { MeasuredAlignment } from '@/hooks/use-alignment-results';
import { useTask } from '@/hooks/use-task';
import { formatMoment } from '@/lib/dates';
import { vehicleTitle } from '@/state/vehicles';

import { useReport } from './use-report';

function ReportPage(measured: MeasuredAlignment): ReactElement {
  const { alignment, vehicle } = measured;
  const { shop, customer, beforeId, before, share } = useReport(measured);
  const [run, busy] = useTask(share, 'The report could not be made. Try again.');
  const hasBefore = typeof before === 'object';

  return (
    <Page
      eyebrow={`${vehicleTitle(vehicle)} · ${formatMoment(alignment.startedAt)}`}
      title="Report"
      intro="Three pages that anyone can read, in color or black and white."
      corner={alignment.simulated && <SimulatedTag />}
      footer={<Button label="Share PDF" icon="share" busy={busy || before === 'loading'} onPress={run} />}
    >
      <Card>
        <ValueRow label="Page 1" value="Plain verdicts" />
        <ValueRow label="Page 2" value="Values and confidence" />
        <ValueRow label="Page 3" value="Diagram and notes" />
        {shop && <ValueRow label="Customer" value={customer?.name ?? 'None'} />}
        {shop && (
          <ValueRow
            label="Before lap"
            value={hasBefore ? formatMoment(before.alignment.startedAt) : 'None'}
          />
        )}
        {shop && !beforeId && (
          <AppText variant="small" tone="muted">
            For a before-and-after section, use Notes to label this lap After and an earlier one Before.
          </AppText>
        )}
      </Card>
      {beforeId && before === 'unreadable' && <ReadingsPending id={beforeId} state={before} />}
      <PaperPicker />
      <LinkRow
        icon="briefcase"
        title={shop?.name || 'Add your shop’s name and logo'}
        detail={
          shop
            ? 'Your shop profile heads page 1.'
            : 'With the customer and a before-and-after section, on Mechanic plans.'
        }
        onPress={() => router.push(shop ? '/shop-profile' : '/plans')}
      />
    </Page>
  );
}

export function ReportScreen(): ReactElement {
  return <AlignmentGate screen={ReportPage} />;
}
