import { type ReactElement, useState } from 'react';

import {
  diameterNote,
  isLength,
  TOE_DIAMETER_IN,
  type ToeDisplay,
  toeDisplaySchema,
  type ToeUnit,
} from '@/lib/alignment/format';
import { updateSettings } from '@/state/settings';
import { useData } from '@/state/store';

import { SegmentedChoice } from './segmented-choice';
import { TextBox } from './text-box';

const UNITS: { value: ToeUnit; label: string }[] = [
  { value: 'degrees', label: 'Degrees' },
  { value: 'minutes', label: 'Minutes' },
  { value: 'mm', label: 'mm' },
  { value: 'inches', label: 'Inches' },
];

function DiameterField({ toeDisplay }: { toeDisplay: ToeDisplay }): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const displayWith = (text: string): ToeDisplay | undefined =>
    toeDisplaySchema.safeParse({ ...toeDisplay, diameterIn: Number(text.replace(',', '.')) }).data;
  const refused = typed !== null && !displayWith(typed);
  const inUse = diameterNote(toeDisplay);

  return (
    <TextBox
      label="Diameter in inches"
      inputMode="decimal"
      returnKeyType="done"
      value={typed ?? String(toeDisplay.diameterIn)}
      onChangeText={(text) => {
        setTyped(text);
        const changed = displayWith(text);
        if (changed) updateSettings({ toeDisplay: changed });
      }}
      onBlur={() => refused || setTyped(null)}
      hint={`${inUse} Use the one that your manual or toe plates use: the rim’s or the tire’s.`}
      error={refused ? `Enter ${TOE_DIAMETER_IN.min} to ${TOE_DIAMETER_IN.max} inches. ${inUse}` : undefined}
    />
  );
}

/** Sets the unit of toe for every screen and the report. */
export function ToeUnitPicker(): ReactElement {
  const toeDisplay = useData(({ settings }) => settings.toeDisplay);
  return (
    <>
      <SegmentedChoice
        label="Show toe in"
        options={UNITS}
        value={toeDisplay.unit}
        onChange={(unit) => updateSettings({ toeDisplay: { ...toeDisplay, unit } })}
      />
      {isLength(toeDisplay.unit) && <DiameterField toeDisplay={toeDisplay} />}
    </>
  );
}
