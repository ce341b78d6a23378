import { CAR_VIEW, CAR_VIEW_BOX, toeDrawing } from '../alignment/car-drawing';
import { BAR_ZONES, barMarks } from '../alignment/range-bar';
import type { AlignmentResults, RatedAngle } from '../alignment/results';
import { SPEC_STATE_WORDS, type SpecState } from '../alignment/spec';
import { html, type Markup } from './markup';
import type { ReportInput } from './report-input';
import { PRINT_INKS } from './style';

const STATE_SYMBOLS: Record<SpecState, string> = { in: '✓', near: '!', out: '✗' };

export const stateMark = (state: SpecState): Markup =>
  html`<span class="mark ${state}">${STATE_SYMBOLS[state]} ${SPEC_STATE_WORDS[state]}</span>`;

export const pageTitle = (title: string, { date, simulated }: ReportInput): Markup =>
  html`<div class="row title">
    <h1 class="grow">${title}</h1>
    ${simulated && html`<span class="mark simulated">Simulated: not a real car</span>`}
    <span class="muted">${date}</span>
  </div>`;

/** From light to dark toward the range, so that it reads in gray too. */
const ZONE_FILLS: Record<SpecState, string> = { out: '#FEE2E2', near: '#FCD34D', in: '#22A355' };

export function rangeBar(angle: RatedAngle): Markup {
  const { at, from, to } = barMarks(angle);
  return html`<svg viewBox="0 0 100 16" style="width:25mm;height:4mm">
    ${BAR_ZONES.map((zone) => html`<rect x="${zone.from}" y="7" width="${zone.width}" height="8" fill="${ZONE_FILLS[zone.state]}" />`)}
    <path d="M${from} 11H${to}M${at} 4V16" stroke="#000" stroke-width="1.2" />
    <path d="M${at} 7l-2.5 -7h5z" />
  </svg>`;
}

export const carPicture = (results: AlignmentResults, heightMm: number): Markup =>
  html`<svg
    viewBox="${CAR_VIEW_BOX}"
    style="flex:none;height:${heightMm}mm;width:${(heightMm * CAR_VIEW.width) / CAR_VIEW.height}mm"
    stroke-linejoin="round"
  >
    ${toeDrawing(results).map(
      ({ d, fill, stroke, width = 1, dash = 'none', transform = '' }) =>
        html`<path
          d="${d}"
          fill="${fill ? PRINT_INKS[fill] : 'none'}"
          stroke="${stroke ? PRINT_INKS[stroke] : 'none'}"
          stroke-width="${width}"
          stroke-dasharray="${dash}"
          transform="${transform}"
        />`,
    )}
  </svg>`;
