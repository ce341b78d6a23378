import { compareResults, TREND_WORDS } from '../alignment/comparison';
import { DIAGRAM_NOTE } from '../alignment/findings';
import { directionOf, formatChange, formatSigned, formatSize } from '../alignment/format';
import { FRONT_PAIR_NOTE, rimCheckText, runoutRows } from '../alignment/runout-summary';
import { SPEC_STATE_WORDS } from '../alignment/spec';
import { displayFor, wheelTitle, type NamedValue } from '../alignment/values';
import type { Wheel } from '../alignment/wheels';
import { html, type Markup } from './markup';
import { carPicture, pageTitle, stateMark } from './parts';
import type { ReportedLap, ReportInput } from './report-input';
import { userText } from './user-text';

function corners(wheels: Wheel[], { results, toeDisplay }: ReportInput): Markup {
  return html`<div class="corners">
    ${wheels.map((wheel) => {
      const { deg, state, confidence } = results.wheels[wheel].toe;
      return html`<div>
        <div class="caption">${wheelTitle(wheel)}</div>
        <div class="angle strong">${formatSize(deg, toeDisplay)}</div>
        <div>${directionOf('toe', deg, toeDisplay)}</div>
        ${stateMark(state)}<small>${confidence.level} confidence</small>
      </div>`;
    })}
  </div>`;
}

function rimCheckBlock({ results: { rimCheck }, toeDisplay }: ReportInput): Markup {
  return html`<h2>Rim check</h2>
    <p>${rimCheckText(rimCheck)}</p>
    ${
      rimCheck.state === 'removed' &&
      html`<table class="small">
          <thead>
            <tr>
              <th>Runout</th>
              <th>Toe</th>
              <th>Camber</th>
            </tr>
          </thead>
          ${runoutRows(rimCheck.runout, toeDisplay).map(
            (row) =>
              html`<tr>
                <th>${row.label}</th>
                <td>${row.toe}</td>
                <td>${row.camber}</td>
              </tr>`,
          )}
        </table>
        <small>${FRONT_PAIR_NOTE}</small>`
    }`;
}

function beforeAndAfter(before: ReportedLap, input: ReportInput): Markup {
  const cells = (value: NamedValue): Markup =>
    html`<td><b>${formatSigned(value.deg, displayFor(value.kind, input.toeDisplay))}</b></td>
      <td class="small ${value.state}">${SPEC_STATE_WORDS[value.state]}</td>
      <td class="small">${value.confidence.level}</td>`;
  const when = (lap: ReportedLap): string => `${lap.date}${lap.simulated ? ' (simulated)' : ''}`;
  return html`<div>
    <h2>Before and after</h2>
    <small>Before: ${when(before)}. After: ${when(input)}.</small>
    <table class="figures close">
      <thead>
        <tr>
          <th>Value</th>
          <th colspan="2">Before</th>
          <th>Confidence</th>
          <th colspan="2">After</th>
          <th>Confidence</th>
          <th colspan="2">Change</th>
        </tr>
      </thead>
      ${compareResults(before.results, input.results).map(
        (change) =>
          html`<tr>
            <th>${change.after.label}</th>
            ${cells(change.before)} ${cells(change.after)}
            <td>
              <b
                >${formatChange(change.before.deg, change.after.deg, displayFor(change.after.kind, input.toeDisplay))}</b
              >
            </td>
            <td class="small">${TREND_WORDS[change.trend]}</td>
          </tr>`,
      )}
    </table>
  </div>`;
}

export function diagramPage(input: ReportInput): Markup {
  const { results, before, notes } = input;
  const car = html`<div class="row">
    ${corners(['FL', 'RL'], input)} ${carPicture(results, before ? 78 : 115)} ${corners(['FR', 'RR'], input)}
  </div>`;
  const caption = html`<small class="centered">${DIAGRAM_NOTE}</small>`;
  const picture = before
    ? html`<div class="row top">
        <div style="flex:none;width:112mm">${car} ${caption}</div>
        <div class="grow small">${rimCheckBlock(input)}</div>
      </div>`
    : html`<div>${car} ${caption}</div>
        <div>${rimCheckBlock(input)}</div>`;
  return html`${pageTitle('Diagram and notes', input)} ${picture} ${before && beforeAndAfter(before, input)}
    <div class="notes">
      <h2>Notes</h2>
      ${notes.trim() ? userText(notes, { widthMm: 172, heightMm: 46, sizePt: 9.5 }) : html`<p class="muted">None.</p>`}
    </div>`;
}
