import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { SegmentedChoice } from '@/components/segmented-choice';
import { BRACKET_CHECKS } from '@/lib/bracket/checks';
import { PRONG_MARKS } from '@/lib/bracket/dimensions';
import { setProngMark, voidCalibration } from '@/state/gauge';
import { useData } from '@/state/store';

import { MarkChoice } from './mark-choice';

type Answer = 'yes' | 'no' | null;

const ANSWERS: { value: Answer; label: string }[] = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
];

export function CheckScreen(): ReactElement {
  const madeFor = useLocalSearchParams().mark;
  const savedMark = useData((data) => data.settings.prongMark);
  const [mark, setMark] = useState(PRONG_MARKS.find((each) => each === madeFor) ?? savedMark);
  const [answers, setAnswers] = useState<Answer[]>(BRACKET_CHECKS.map(() => null));
  const passed = answers.filter((answer) => answer === 'yes').length;
  const ready = passed === answers.length;

  function calibrate(): void {
    setProngMark(mark);
    // The phone has just been clamped afresh, perhaps in another bracket.
    voidCalibration();
    router.dismissTo('/');
    router.push('/calibrate');
  }

  return (
    <Page
      eyebrow="Get a Bracket"
      title="Check it"
      intro="A bracket that moves gives wrong numbers. Six checks, then calibrate."
      footer={
        <>
          <AppText variant="label" tone={ready ? 'good' : 'muted'} centered aria-live="polite">
            {passed} of {answers.length} checks passed
          </AppText>
          <Button label="Calibrate" icon="crosshair" disabled={!ready} onPress={calibrate} />
        </>
      }
    >
      <MarkChoice value={mark} onChange={setMark} />
      {BRACKET_CHECKS.map(({ title, question, how, remedy }, index) => (
        <Card key={question}>
          <View>
            <AppText variant="heading" role="heading" aria-level={2}>
              {title}
            </AppText>
            <AppText>{how}</AppText>
          </View>
          <SegmentedChoice
            label={question}
            options={ANSWERS}
            value={answers[index]}
            onChange={(answer) => setAnswers((all) => all.map((old, at) => (at === index ? answer : old)))}
          />
          {answers[index] === 'no' && <Notice tone="caution" title="Fix this first" message={remedy} />}
        </Card>
      ))}
    </Page>
  );
}
