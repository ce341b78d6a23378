import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLapsResults } from '@/hooks/use-alignment-results';
import { useToeDisplay } from '@/hooks/use-toe-display';
import { headline } from '@/lib/alignment/findings';
import { totalToeValue } from '@/lib/alignment/values';
import { written } from '@/lib/alignment/written-value';
import type { Alignment, Vehicle } from '@/state/records';

import { AppText } from './app-text';
import { Row } from './row';
import { SpecStateIcon, STATE_TONES } from './spec-state-mark';

/** A complete lap's verdict and front total toe, for a row of a list. */
export const LapVerdict = memo(function LapVerdict({
  alignment,
  vehicle,
}: {
  alignment: Alignment;
  vehicle: Vehicle;
}): ReactElement {
  const [results] = useLapsResults([alignment], vehicle);
  const toeDisplay = useToeDisplay(vehicle);
  if (results === 'loading') return <View style={styles.line} />;
  if (results === 'unreadable') {
    return (
      <AppText variant="small" tone="caution">
        The readings could not be read
      </AppText>
    );
  }
  const { title, ...verdict } = headline(results);
  return (
    <Row wrap style={styles.line}>
      <Row style={styles.verdict}>
        <SpecStateIcon {...verdict} />
        <AppText variant="label" tone={STATE_TONES[verdict.state]}>
          {title}
        </AppText>
      </Row>
      <AppText variant="small" digits>
        Front toe {written(totalToeValue(results, 'front'), toeDisplay).figure}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  /** As high before the readings have loaded as after, so that a list does not jump. */
  line: { minHeight: 19, columnGap: 8, rowGap: 0 },
  verdict: { columnGap: 4, flexShrink: 1 },
});
