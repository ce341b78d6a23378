import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Page } from '@/components/page';
import { PaperPicker } from '@/components/paper-picker';
import { Section } from '@/components/section';
import { SegmentedChoice } from '@/components/segmented-choice';
import { useTask } from '@/hooks/use-task';
import { markForRim, PRONG, RIM_SIZES, WEDGE } from '@/lib/bracket/dimensions';
import { handmadeClampDrawing, handmadeDrawing, handmadeWedgeDrawing } from '@/lib/bracket/drawing/views';
import {
  CUT_LIST,
  handmadeRiseMm,
  MAKING_STEPS,
  MATERIALS,
  requirements,
  TOOLS,
  WEDGE_STEPS,
} from '@/lib/bracket/handmade';
import { shareTemplate } from '@/services/bracket-files';
import { updateSettings } from '@/state/settings';
import { useData } from '@/state/store';

import { DrawingView } from './drawing-view';
import { RequirementCard } from './requirement-card';
import { StepList } from './step-list';
import { ValueCard } from './value-card';

const RIM_OPTIONS = RIM_SIZES.map((rim) => ({ value: rim, label: String(rim) }));

export function MakeScreen(): ReactElement {
  const { rimSizeIn, paper } = useData((data) => data.settings);
  const rim = RIM_SIZES.find((size) => size === rimSizeIn) ?? 17;
  const [share, sharing] = useTask(() => shareTemplate(rim, paper), 'The template could not be shared');
  return (
    <Page
      eyebrow="Get a Bracket"
      title="Make your own"
      intro="A plywood board and nine dowels. It fits the one rim size that you drill it for."
    >
      <SegmentedChoice
        label="Rim size in inches (after the R on the tire)"
        options={RIM_OPTIONS}
        value={rim}
        onChange={(size) => updateSettings({ rimSizeIn: size })}
      />

      <Section
        title="Drawing"
        detail="In mm, from the front and from below. The dowels are prongs (A), pads (B) and posts (C)."
      >
        <DrawingView
          drawing={handmadeDrawing(rim)}
          alt={`The board, with its outer prongs ${PRONG.spanMm} mm apart and its center prong ${handmadeRiseMm(rim)} mm above them`}
        />
      </Section>

      <Section
        title="Drilling template"
        detail="Full size, on two sheets. Print at 100% and check the scale bar."
      >
        <PaperPicker />
        <Button label="Share or save the template" icon="share" busy={sharing} onPress={share} />
      </Section>

      <Section
        title="What must be right"
        detail={`For ${rim} in rims. Lips differ: hold the taped template to your wheel before you drill.`}
      >
        {requirements(rim).map((requirement) => (
          <RequirementCard key={requirement.name} {...requirement} />
        ))}
      </Section>

      <Section title="Materials" detail={TOOLS}>
        <Card>
          {MATERIALS.map((material) => (
            <AppText key={material}>{material}</AppText>
          ))}
        </Card>
      </Section>

      <Section title="Cut list">
        <ValueCard rows={CUT_LIST.map(({ piece, size }) => [piece, size])} />
      </Section>

      <Section title="Steps">
        <StepList steps={MAKING_STEPS} />
        <DrawingView
          drawing={handmadeClampDrawing()}
          alt="The phone on its pads, with the beveled fence and clamp leaning over its two edges"
        />
      </Section>

      <Section title="The wedge" detail="For the last calibration hold. Seen in section, in mm.">
        <DrawingView
          drawing={handmadeWedgeDrawing()}
          alt={`A block with a socket for the prong, and ${WEDGE.liftMm} mm of wood over a sole that slopes ${WEDGE.angleDeg} degrees`}
        />
        <StepList steps={WEDGE_STEPS} />
      </Section>

      <Button
        label="Next: check the bracket"
        icon="arrow-right"
        onPress={() => router.push({ pathname: '/get-bracket/check', params: { mark: markForRim(rim) } })}
      />
    </Page>
  );
}
