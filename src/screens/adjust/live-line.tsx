import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { cardStyle } from '@/components/card';
import { Icon } from '@/components/icon';
import { HoldGauges } from '@/components/measuring/hold-gauges';
import { Notice } from '@/components/notice';
import { palette, tones } from '@/constants/tokens';
import { useSpoken } from '@/hooks/use-spoken';
import type { AdjustView, LiveToe } from '@/lib/adjust/view';
import { type FrontWheel, instructionFor, TURN_WORDS, wayToTurn } from '@/lib/alignment/adjustment';
import { diameterNote, formatInterval, formatSigned, formatSize } from '@/lib/alignment/format';
import { WHEEL_NAMES } from '@/lib/alignment/wheels';
import { useData } from '@/state/store';

/** The amount is spoken once it has stood this long, which is when the wrench rests. */
const SPOKEN_AFTER_MS = 900;

const WAYS = { in: 'Toward the middle of the car', out: 'Away from the middle of the car' };

interface LiveLineProps {
  view: AdjustView;
  live: LiveToe;
  wheel: FrontWheel;
}

export function LiveLine({ view, live, wheel }: LiveLineProps): ReactElement {
  const display = useData((data) => data.settings.toeDisplay);
  const { text, onTarget } = instructionFor(live.amountDeg, { minDeg: -1, maxDeg: 1 }, display);
  const line = live.green ? 'On target' : onTarget ? 'Close, but not yet sure' : text;
  const amount = formatSize(live.amountDeg, display);
  const way = onTarget || live.green ? null : wayToTurn(live.amountDeg);
  const again = view.stage === 'reference' ? `Go back to the ${WHEEL_NAMES[view.wheel]} wheel` : null;
  useSpoken(again ?? view.nudge ?? line, SPOKEN_AFTER_MS);

  const { border, fill } = tones[live.green ? 'good' : 'neutral'];
  return (
    <>
      <AppText variant="eyebrow" role="heading" aria-level={1}>
        Adjust · {WHEEL_NAMES[wheel]}
      </AppText>
      <View
        style={[cardStyle, styles.line, { backgroundColor: live.green ? border : fill, borderColor: border }]}
      >
        {live.green && <Icon name="check-circle" size={72} color={palette.text} />}
        <View accessible>
          <AppText variant="title" centered>
            {way ? `${TURN_WORDS} ` : line}
            {way && <AppText variant="title" tone="accent">{`${way} `}</AppText>}
          </AppText>
          {way && (
            <AppText variant="reading" tone="accent" centered>
              {amount}
            </AppText>
          )}
        </View>
        {/* On a small phone a notice needs this line's room. */}
        {way && !again && !view.nudge && (
          <AppText variant="lead" centered>
            {WAYS[way]}
          </AppText>
        )}
        <AppText centered digits>
          Toe {formatSigned(live.toeDeg, display)} {formatInterval(live.intervalDeg, display)}
        </AppText>
        {diameterNote(display) && (
          <AppText variant="small" centered>
            {diameterNote(display)}
          </AppText>
        )}
      </View>
      {again && <Notice tone="caution" title={again} message={view.referenceReason ?? undefined} />}
      {!again && view.nudge && <Notice tone="caution" title={view.nudge} />}
      <HoldGauges view={view} />
    </>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
