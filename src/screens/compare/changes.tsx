import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingsPending } from '@/components/alignment-gate';
import { AppText } from '@/components/app-text';
import { DividedCard } from '@/components/divided-card';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { SpecStateIcon } from '@/components/spec-state-mark';
import { useAlignmentResults } from '@/hooks/use-alignment-results';
import { type Change, compareResults, TREND_WORDS } from '@/lib/alignment/comparison';
import { GENERIC_TARGETS_NOTE } from '@/lib/alignment/findings';
import { diameterNote, formatChange, formatSigned, type ToeDisplay } from '@/lib/alignment/format';
import { SPEC_STATE_WORDS } from '@/lib/alignment/spec';
import { displayFor, type NamedValue } from '@/lib/alignment/values';
import { progressText } from '@/lib/report/before-lap';
import { useData } from '@/state/store';

import { DeltaChart, TREND_TONES } from './delta-chart';

function ChangeRow({ change, toeDisplay }: { change: Change; toeDisplay: ToeDisplay }): ReactElement {
  const { before, after, trend } = change;
  const display = displayFor(after.kind, toeDisplay);
  const delta = formatChange(before.deg, after.deg, display);
  const spoken = (value: NamedValue): string =>
    `${formatSigned(value.deg, display)}, ${SPEC_STATE_WORDS[value.state]}`;
  const figure = (value: NamedValue): ReactElement => (
    <>
      <SpecStateIcon state={value.state} />
      <AppText variant="small" digits>
        {formatSigned(value.deg, display)}
      </AppText>
    </>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${after.label}: change ${delta}, ${TREND_WORDS[trend]}. Before ${spoken(before)}. After ${spoken(after)}.`}
    >
      <Row spread wrap>
        <AppText variant="strong">{after.label}</AppText>
        <AppText variant="lead" digits>
          {delta}
        </AppText>
      </Row>
      <Row spread wrap>
        <Row wrap style={styles.figures}>
          {figure(before)}
          <Icon name="arrow-right" size={13} />
          {figure(after)}
        </Row>
        <AppText variant="small" tone={TREND_TONES[trend]}>
          {TREND_WORDS[trend]}
        </AppText>
      </Row>
    </View>
  );
}

export function Changes({ beforeId, afterId }: { beforeId: string; afterId: string }): ReactElement | null {
  const before = useAlignmentResults(beforeId);
  const after = useAlignmentResults(afterId);
  const toeDisplay = useData(({ settings }) => settings.toeDisplay);
  if (before === 'none' || after === 'none') return null;
  if (typeof before === 'string') return <ReadingsPending id={beforeId} state={before} />;
  if (typeof after === 'string') return <ReadingsPending id={afterId} state={after} />;

  const changes = compareResults(before.results, after.results);
  const isBackward = before.alignment.startedAt > after.alignment.startedAt;
  const groups = [
    { title: 'Toe', kinds: ['toe'], note: diameterNote(toeDisplay) },
    { title: 'Camber, thrust and steering', kinds: ['camber', 'heading'], note: null },
  ];
  return (
    <>
      {isBackward && (
        <Notice tone="caution" message="The before lap was measured later than the after lap." />
      )}
      <Notice icon="bar-chart-2" title={progressText(changes)} />
      {groups.map(({ title, kinds, note }) => {
        const shown = changes.filter((change) => kinds.includes(change.after.kind));
        return (
          <Section key={title} title={title} detail={`Each change is after minus before. ${note ?? ''}`}>
            <DividedCard>
              <DeltaChart changes={shown} display={displayFor(shown[0].after.kind, toeDisplay)} />
              {shown.map((change) => (
                <ChangeRow key={change.after.label} change={change} toeDisplay={toeDisplay} />
              ))}
            </DividedCard>
          </Section>
        );
      })}
      <AppText variant="small" tone="muted">
        A change is clear when it is larger than the ± of the two laps can explain.{' '}
        {after.results.spec.mode === 'generic' && GENERIC_TARGETS_NOTE}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: 4, flexShrink: 1 } });
