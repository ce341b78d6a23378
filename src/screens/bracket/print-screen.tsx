import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { useTask } from '@/hooks/use-task';
import { PART_IDS, type PartId, PARTS } from '@/lib/bracket/parts';
import { PRINT, PRINT_SETTING_ROWS, PRINTER_MM } from '@/lib/bracket/print-settings';
import sliced from '@/lib/bracket/sliced.json';
import { formatDuration } from '@/lib/bracket/words';
import { sharePlate, shareStlFiles } from '@/services/bracket-files';

import { Facts } from './facts';
import { HardwareSection } from './hardware-section';
import { Picture } from './picture';
import { ValueCard } from './value-card';

function PartRow({ id }: { id: PartId }): ReactElement {
  const { name, count, purpose } = PARTS[id];
  return (
    <Row>
      <Picture name={id} alt={`The ${name.toLowerCase()}, as it lies in the printer`} thumbnail />
      <View style={{ flex: 1 }}>
        <Row spread wrap>
          <AppText variant="strong">{count > 1 ? `${name} × ${count}` : name}</AppText>
          <AppText variant="label" tone="muted" digits>
            {Math.round(count * sliced.gramsEach[id])} g
          </AppText>
        </Row>
        <AppText variant="small" tone="muted">
          {purpose}
        </AppText>
      </View>
    </Row>
  );
}

export function PrintScreen(): ReactElement {
  const [shareOneFile, sharingOneFile] = useTask(sharePlate, 'The 3MF file could not be shared');
  const [shareParts, sharingParts] = useTask(shareStlFiles, 'The STL files could not be shared');
  return (
    <Page eyebrow="Get a Bracket" title="Print" intro="Every part fits on one bed, with no supports.">
      <Picture name="plate" alt="All the parts on a print bed, with the body lying corner to corner" />
      <Card>
        <Facts
          facts={{
            Filament: `${Math.round(sliced.plate.grams)} g`,
            Time: formatDuration(sliced.plate.minutes),
            Bed: `${PRINTER_MM.bed} mm`,
          }}
        />
        <AppText variant="small" tone="muted">
          Sliced in {sliced.plate.slicer} at {PRINT.wallSpeedMmPerS} to {PRINT.infillSpeedMmPerS} mm/s. A
          faster printer takes less.
        </AppText>
      </Card>
      <Button label="Share or save the 3MF" icon="share" busy={sharingOneFile} onPress={shareOneFile} />
      <Button
        label="Share or save the STLs"
        icon="archive"
        kind="outline"
        busy={sharingParts}
        onPress={shareParts}
      />
      <Notice
        icon="thermometer"
        title="Why PETG"
        message="PLA softens in a parked car, and a bracket that sags reads wrong. PETG keeps its shape to about 70 °C, survives a drop, and is softer than a rim."
      />

      <Section title="The parts">
        {PART_IDS.map((id) => (
          <PartRow key={id} id={id} />
        ))}
      </Section>

      <Section
        title="Slicer settings"
        detail="The body needs the whole bed. Keep the parts as they lie, and clear of bed clips."
      >
        <ValueCard rows={PRINT_SETTING_ROWS} />
      </Section>

      <HardwareSection />
      <Button
        label="Next: assemble"
        icon="arrow-right"
        onPress={() => router.push('/get-bracket/assemble')}
      />
    </Page>
  );
}
