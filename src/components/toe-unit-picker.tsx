import { type ReactElement, useState } from 'react';

import { mmToInches } from '@/lib/alignment/angle';
import { diameterNote, isLength, type ToeDisplay, type ToeUnit } from '@/lib/alignment/format';
import { readDiameterMm } from '@/lib/specs/diameter';
import { attempt, type Reading } from '@/lib/specs/problem';
import { updateSettings } from '@/state/settings';
import { useData } from '@/state/store';

import { SegmentedChoice } from './segmented-choice';
import { TextBox } from './text-box';

const UNITS: { value: ToeUnit; label: string }[] = [
  { value: 'degrees', label: 'Deg' },
  { value: 'minutes', label: 'Deg-min' },
  { value: 'mm', label: 'mm' },
  { value: 'inches', label: 'Inches' },
];

const readDiameterIn = (text: string): Reading<number> => attempt(() => mmToInches(readDiameterMm(text)));

function DiameterField({ toeDisplay }: { toeDisplay: ToeDisplay }): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const problem = typed === null ? undefined : readDiameterIn(typed).problem;
  const inUse = diameterNote(toeDisplay);

  return (
    <TextBox
      label="Diameter, in inches or mm"
      inputMode="decimal"
      returnKeyType="done"
      value={typed ?? String(toeDisplay.diameterIn)}
      onChangeText={(text) => {
        setTyped(text);
        const diameterIn = readDiameterIn(text).value;
        if (diameterIn) updateSettings({ toeDisplay: { ...toeDisplay, diameterIn } });
      }}
      onBlur={() => problem ?? setTyped(null)}
      hint={`${inUse} Use the one that your manual or toe plates use: the rim’s or the tire’s.`}
      error={problem && `${problem} ${inUse}`}
    />
  );
}

/** Sets the unit of toe for every screen and the report. */
export function ToeUnitPicker(): ReactElement {
  const toeDisplay = useData(({ settings }) => settings.toeDisplay);
  return (
    <>
      <SegmentedChoice
        label="Unit for toe"
        options={UNITS}
        value={toeDisplay.unit}
        onChange={(unit) => updateSettings({ toeDisplay: { ...toeDisplay, unit } })}
      />
      {isLength(toeDisplay.unit) && <DiameterField toeDisplay={toeDisplay} />}
    </>
  );
}
