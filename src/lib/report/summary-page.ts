import { FRONT_WHEELS, lapInstruction, REAR_FIRST_ADVICE, rearNeedsWork } from '../alignment/adjustment';
import { compareResults } from '../alignment/comparison';
import { findingsOf, GENERIC_TARGETS_NOTE, headline, SHOP_CHECK_ADVICE } from '../alignment/findings';
import type { AlignmentResults } from '../alignment/results';
import { steerAheadValue, toeValues, wheelTitle } from '../alignment/values';
import { progressText } from './before-lap';
import { html, type Markup } from './markup';
import { pageTitle, stateMark } from './parts';
import type { ReportInput } from './report-input';
import { userText } from './user-text';

const BESIDE_LOGO_MM = 112;
const HALF_PAGE_MM = 83;

function letterhead({ shop }: ReportInput): Markup | null {
  if (!shop || !(shop.name || shop.contactLine || shop.logo)) return null;
  return html`<div class="row">
    ${shop.logo && html`<img class="logo" alt="" src="${shop.logo}" />`}
    <div class="grow">
      <div class="strong">${userText(shop.name, { widthMm: BESIDE_LOGO_MM, heightMm: 10, sizePt: 16 })}</div>
      ${userText(shop.contactLine, { widthMm: BESIDE_LOGO_MM, heightMm: 12, sizePt: 9 })}
    </div>
  </div>`;
}

const party = (caption: string, name: string, details: string): Markup =>
  html`<div class="grow">
    <div class="caption">${caption}</div>
    <div class="strong">${userText(name, { widthMm: HALF_PAGE_MM, heightMm: 10, sizePt: 12 })}</div>
    ${userText(details, { widthMm: HALF_PAGE_MM, heightMm: 15, sizePt: 9 })}
  </div>`;

function stepsIntro(results: AlignmentResults): string {
  if (rearNeedsWork(results)) return REAR_FIRST_ADVICE;
  return [...toeValues(results, 'front'), steerAheadValue(results)].every(({ state }) => state === 'in')
    ? 'The front toe is in range and needs no work. For the very middle of the target:'
    : 'This brings each front wheel to the middle of its target.';
}

function nextSteps({ results, toeDisplay }: ReportInput): Markup {
  return html`<div class="steps">
    <h2>Setting the front wheels</h2>
    <p class="muted">${stepsIntro(results)}</p>
    ${FRONT_WHEELS.map((wheel) => html`<p><b class="wheel">${wheelTitle(wheel)}</b> ${lapInstruction(results, wheel, toeDisplay).text}.</p>`)}
  </div>`;
}

export function summaryPage(input: ReportInput): Markup {
  const { results, before, vehicle, customer, toeDisplay } = input;
  const { title, detail } = headline(results);
  return html`${letterhead(input)} ${pageTitle('Wheel alignment report', input)}
    <div class="row top">
      ${party('Vehicle', vehicle.title, vehicle.description)}
      ${customer && party('Customer', customer.name, `${customer.phone}\n${customer.email}`)}
    </div>
    <div class="box verdict ${results.state}">
      <div class="display">${title}</div>
      <p>${detail} Confidence in the measurement: <b>${results.confidence.level}</b>.</p>
      ${before && html`<p>${progressText(compareResults(before.results, results))}. Page 3 shows each change.</p>`}
      ${results.spec.mode === 'generic' && html`<small>${GENERIC_TARGETS_NOTE}</small>`}
    </div>
    <table class="findings">
      ${findingsOf(results, toeDisplay).map(
        (finding) =>
          html`<tr>
            <th><b>${finding.title}</b></th>
            <td>${finding.text}</td>
            <td>${stateMark(finding.state)}<small>${finding.confidence} confidence</small></td>
          </tr>`,
      )}
    </table>
    ${nextSteps(input)}
    <p class="box">${SHOP_CHECK_ADVICE}</p>`;
}
