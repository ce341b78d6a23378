import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ConfidenceChip } from '@/components/confidence-chip';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { SpecStateMark } from '@/components/spec-state-mark';
import { Touchable } from '@/components/touchable';
import { palette, space } from '@/constants/tokens';
import { INTERVAL_NOTE } from '@/lib/alignment/confidence';
import {
  directionOf,
  formatInterval,
  formatRange,
  formatSigned,
  type ToeDisplay,
} from '@/lib/alignment/format';
import { capitalized, displayFor, type NamedValue, targetName } from '@/lib/alignment/values';

import { ConfidenceReasons } from './confidence-reasons';
import { RangeBar } from './range-bar';

interface ValueGaugeProps {
  value: NamedValue;
  toeDisplay: ToeDisplay;
  /** A further fact about it, such as the floor's slope. */
  aside?: string;
}

/** One value against its range. A tap shows the reasons for its confidence. */
export function ValueGauge({ value, toeDisplay, aside }: ValueGaugeProps): ReactElement {
  const [open, setOpen] = useState(false);
  const display = displayFor(value.kind, toeDisplay);
  const figure = formatSigned(value.deg, display);
  const interval = formatInterval(value.intervalDeg, display);
  const words = [capitalized(directionOf(value.kind, value.deg, display)), aside].filter(Boolean).join(' · ');
  const target = `${capitalized(targetName(value))} ${formatRange(value.range, display)}`;

  return (
    <View style={styles.stack}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.stack}>
        <View>
          <Row spread wrap style={styles.line}>
            <Row style={styles.name}>
              <AppText variant="strong">{value.label}</AppText>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={palette.muted} />
            </Row>
            <AppText variant="lead" digits>
              {figure}
            </AppText>
          </Row>
          <Row spread wrap style={styles.line}>
            <AppText variant="small" tone="muted">
              {words}
            </AppText>
            <AppText variant="small" tone="muted" digits>
              {interval}
            </AppText>
          </Row>
        </View>
        <RangeBar angle={value} display={display} label={target} />
        <Row wrap style={styles.marks}>
          <SpecStateMark state={value.state} />
          <ConfidenceChip level={value.confidence.level} />
        </Row>
      </Touchable>
      {open && (
        <>
          <ConfidenceReasons confidence={value.confidence} />
          <AppText variant="small" tone="muted">
            {target}. {INTERVAL_NOTE}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.tight },
  line: { rowGap: 0 },
  name: { flexShrink: 1, columnGap: 4 },
  marks: { columnGap: space.tight },
});
