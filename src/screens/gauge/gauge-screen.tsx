import type { ReactElement } from 'react';

import { SimulatorControls, SimulatorMark } from '@/components/measuring/simulator-controls';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { ToeUnitPicker } from '@/components/toe-unit-picker';
import { updateSettings } from '@/state/settings';
import { useData } from '@/state/store';

import { CalibrationCard } from './calibration-card';
import { PhoneCheckSection } from './phone-check-section';
import { RecordingSection } from './recording-section';

export function GaugeScreen(): ReactElement {
  const speechOn = useData((data) => data.settings.speechOn);
  return (
    <Page corner={<SimulatorMark />} eyebrow="Phone and bracket" title="Your gauge">
      <CalibrationCard />
      <SimulatorControls />
      <PhoneCheckSection />
      <Section title="Settings">
        <SwitchRow
          label="Spoken prompts"
          detail="The tones sound either way."
          value={speechOn}
          onChange={(value) => updateSettings({ speechOn: value })}
        />
        <ToeUnitPicker />
      </Section>
      <RecordingSection />
    </Page>
  );
}
