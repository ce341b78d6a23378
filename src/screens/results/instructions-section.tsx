import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DividedCard } from '@/components/divided-card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { palette } from '@/constants/tokens';
import {
  FRONT_WHEELS,
  lapInstruction,
  offersThrustLine,
  REAR_FIRST_ADVICE,
  rearNeedsWork,
} from '@/lib/alignment/adjustment';
import { wheelTitle } from '@/lib/alignment/values';
import { isLeft } from '@/lib/alignment/wheels';

import type { ShownResults } from './shown-results';

export function InstructionsSection({ results, toeDisplay }: ShownResults): ReactElement {
  return (
    <Section
      title="What to turn"
      detail="This brings each front wheel to the middle of its target. Adjust guides you live while you turn the tie rod."
    >
      {rearNeedsWork(results) && <Notice tone="caution" message={REAR_FIRST_ADVICE} />}
      <DividedCard>
        {FRONT_WHEELS.map((wheel) => {
          const { amountDeg, onTarget, text } = lapInstruction(results, wheel, toeDisplay);
          const arrow = amountDeg > 0 === isLeft(wheel) ? 'corner-up-left' : 'corner-up-right';
          return (
            <Row key={wheel}>
              <Icon
                name={onTarget ? 'check-circle' : arrow}
                size={26}
                color={onTarget ? palette.good : palette.accent}
              />
              <View style={styles.words}>
                <AppText variant="label" tone="muted">
                  {wheelTitle(wheel)}
                </AppText>
                <AppText variant="lead">{text}</AppText>
              </View>
            </Row>
          );
        })}
      </DividedCard>
      {offersThrustLine(results) && (
        <AppText variant="small" tone="muted">
          Adjust can also aim along the thrust line, so that the steering wheel ends up centered.
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
