import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { SegmentedChoice } from '@/components/segmented-choice';
import { SwitchRow } from '@/components/switch-row';
import { TextBox } from '@/components/text-box';
import {
  genericText,
  isToeLine,
  readSheet,
  SPEC_LINE_NAMES,
  SPEC_LINES,
  type SpecLine,
} from '@/lib/specs/sheet';

import { type SheetField, sheetProblem, type VehicleFormControl } from './schema';

const TOE_UNITS = [
  { value: 'degrees', label: 'Degrees' },
  { value: 'mm', label: 'mm' },
  { value: 'inches', label: 'Inches' },
] as const;

const EXAMPLES: Record<SheetField, string> = {
  frontToe: "e.g. 10' +/- 10'",
  rearToe: 'e.g. -0.10 to 0.30',
  frontCamber: "e.g. -0°34' ± 45'",
  rearCamber: 'e.g. -1.5 to -0.5',
  thrust: 'e.g. 0.15',
  diameter: 'e.g. 17 in or 650 mm',
};

export function SpecSheetFields({ control }: { control: VehicleFormControl }): ReactElement {
  const sheet = useWatch({ control, name: 'sheet' });
  const reading = readSheet(sheet);

  // One field can mend another, so each error comes from the whole sheet as it stands now.
  const box = (name: SheetField, label: string, hint?: string): ReactElement => (
    <Controller
      key={name}
      control={control}
      name={`sheet.${name}`}
      render={({ field, fieldState, formState }) => (
        <TextBox
          ref={field.ref}
          label={label}
          hint={hint}
          hintTone={name === 'diameter' ? 'muted' : 'good'}
          error={
            fieldState.isTouched || formState.isSubmitted ? sheetProblem(sheet, name, reading) : undefined
          }
          placeholder={EXAMPLES[name]}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          autoCapitalize="none"
          autoCorrect={false}
        >
          {formState.isSubmitted && name !== 'diameter' && !field.value.trim() && (
            <Button
              label="Not in my manual: use generic"
              spokenLabel={`${label} is not in my manual: use generic`}
              kind="outline"
              onPress={() => field.onChange(genericText(name))}
            />
          )}
        </TextBox>
      )}
    />
  );
  const lineBox = (line: SpecLine): ReactElement => {
    const echo = reading.lines[line].value?.echo;
    return box(line, SPEC_LINE_NAMES[line], echo && `Read as ${echo}`);
  };

  return (
    <>
      <Notice message="Type each spec as your manual prints it, and check how it was read. “deg” and “+/-” stand in for ° and ±. Positive toe is toe-in." />
      <Controller
        control={control}
        name="sheet.toeUnit"
        render={({ field }) => (
          <SegmentedChoice
            label="Toe without a unit is in"
            options={TOE_UNITS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sheet.toePerWheel"
        render={({ field }) => (
          <SwitchRow
            label="Toe is given per wheel"
            detail="Most manuals give the axle’s total."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {SPEC_LINES.filter(isToeLine).map(lineBox)}
      {reading.diameterMm &&
        box(
          'diameter',
          'Diameter that toe is measured at',
          'Makers differ: some measure at the rim, some at the tire. Use the manual’s.',
        )}
      {SPEC_LINES.filter((line) => !isToeLine(line)).map(lineBox)}
    </>
  );
}
