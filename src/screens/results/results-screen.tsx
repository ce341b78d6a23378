import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AlignmentGate } from '@/components/alignment-gate';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Row } from '@/components/row';
import { SimulatedTag } from '@/components/simulated-tag';
import { lapCaption, type MeasuredAlignment } from '@/hooks/use-alignment-results';
import { headline, SHOP_CHECK_ADVICE } from '@/lib/alignment/findings';
import { useLatestAlignments } from '@/state/alignments';
import { useData } from '@/state/store';

import { CamberSection, ThrustSection, ToeSection } from './angle-sections';
import { InstructionsSection } from './instructions-section';
import { OutOfDateNotice } from './out-of-date-notice';
import { RecordSection } from './record-section';
import { ResultNotices } from './result-notices';
import { RimCheckSection } from './rim-check-section';
import { ToeOverview } from './toe-overview';

function ResultsPage(measured: MeasuredAlignment): ReactElement {
  const { alignment, results } = measured;
  const toeDisplay = useData(({ settings }) => settings.toeDisplay);
  const latestId = useLatestAlignments().get(alignment.vehicleId)?.id;
  const isCurrent = alignment.id === latestId && alignment.carSince !== 'adjusted';
  const shown = { results, toeDisplay };
  const { title, detail } = headline(results);
  const { level } = results.confidence;
  const open = (screen: 'adjust' | 'report') => (): void =>
    router.push(`/alignment/${alignment.id}/${screen}`);

  return (
    <Page
      eyebrow={lapCaption(measured)}
      title={title}
      intro={level === 'High' ? detail : `${detail} Confidence is ${level}.`}
      corner={alignment.simulated && <SimulatedTag />}
      footer={
        <Row wrap>
          <Button label="Adjust" icon="tool" onPress={open('adjust')} style={styles.action} />
          <Button
            label="Report"
            icon="file-text"
            kind="outline"
            onPress={open('report')}
            style={styles.action}
          />
        </Row>
      }
    >
      {!isCurrent && <OutOfDateNotice alignment={alignment} latestId={latestId} />}
      <ToeOverview {...shown} />
      <ResultNotices {...measured} />
      {/* Turning by the figures of a car that has since changed would undo the work. */}
      {isCurrent && <InstructionsSection {...shown} />}
      <RimCheckSection alignment={alignment} {...shown} />
      <ToeSection {...shown} />
      <CamberSection {...shown} />
      <ThrustSection {...shown} />
      <RecordSection {...measured} />
      <Notice icon="life-buoy" message={SHOP_CHECK_ADVICE} />
    </Page>
  );
}

export function ResultsScreen(): ReactElement {
  return <AlignmentGate screen={ResultsPage} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
