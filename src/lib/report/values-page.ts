import {
  confidenceFrom,
  HIGH_CONFIDENCE_REASON,
  INTERVAL_NOTE,
  reasonsByRemedy,
} from '../alignment/confidence';
import { MEANINGS, steeringWheelPosition } from '../alignment/findings';
import {
  directionOf,
  formatInterval,
  formatRange,
  formatSigned,
  formatSize,
  type ToeDisplay,
} from '../alignment/format';
import type { AlignmentResults } from '../alignment/results';
import {
  allValues,
  camberValue,
  displayFor,
  steerAheadValue,
  targetName,
  thrustValue,
  toeValues,
  WHEELS_AS_READ,
  type NamedValue,
} from '../alignment/values';
import { AXLES, WHEEL_NAMES } from '../alignment/wheels';
import { html, type Markup } from './markup';
import { pageTitle, rangeBar, stateMark } from './parts';
import type { ReportInput } from './report-input';

function valueRow(value: NamedValue, toeDisplay: ToeDisplay, aside?: string | null): Markup {
  const display = displayFor(value.kind, toeDisplay);
  return html`<tr>
    <th>${value.label}${aside && html`<small>${aside}</small>`}</th>
    <td>
      <b>${formatSigned(value.deg, display)}</b> ${formatInterval(value.intervalDeg, display)}
      <small>${directionOf(value.kind, value.deg, display)}</small>
    </td>
    <td>${formatRange(value.range, display)}<small>${targetName(value)}</small></td>
    <td>${rangeBar(value)}</td>
    <td>${stateMark(value.state)}</td>
    <td>${value.confidence.level}</td>
  </tr>`;
}

const groupRow = (meaning: string): Markup =>
  html`<tr class="group">
    <th colspan="6">${meaning}</th>
  </tr>`;

function confidenceNotes(results: AlignmentResults): Markup {
  const groups = reasonsByRemedy(
    confidenceFrom(allValues(results).flatMap((value) => value.confidence.doubts)),
  );
  return html`<div class="small">
    <h2>Confidence</h2>
    <p>${INTERVAL_NOTE} ${groups.length === 0 && `Every value is High. ${HIGH_CONFIDENCE_REASON}`}</p>
    ${groups.map(({ reasons, remedy }) => html`<p style="margin-top:0.8mm">${reasons.join(' ')} <b>${remedy}</b></p>`)}
  </div>`;
}

export function valuesPage(input: ReportInput): Markup {
  const { results, toeDisplay } = input;
  const { wheels, offendingWheel } = results;
  return html`${pageTitle('All values', input)}
    <table class="figures">
      <thead>
        <tr>
          ${['Value', 'Measured', 'Target', 'Against target', 'Verdict', 'Confidence'].map((name) => html`<th>${name}</th>`)}
        </tr>
      </thead>
      ${groupRow(MEANINGS.toe)}
      ${AXLES.flatMap((axle) => toeValues(results, axle)).map((value) => valueRow(value, toeDisplay))}
      ${groupRow(MEANINGS.camber)}
      ${WHEELS_AS_READ.map((wheel) => valueRow(camberValue(results, wheel), toeDisplay, `floor slope ${formatSize(wheels[wheel].floorSlopeDeg)}`))}
      ${groupRow(`${MEANINGS.thrust} ${MEANINGS.steerAhead}`)}
      ${valueRow(thrustValue(results), toeDisplay, offendingWheel && `mostly ${WHEEL_NAMES[offendingWheel]}`)}
      ${valueRow(steerAheadValue(results), toeDisplay, `steering wheel ${steeringWheelPosition(results)}`)}
    </table>
    ${confidenceNotes(results)}`;
}
