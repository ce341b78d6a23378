import { html, type Markup } from './markup';

/** The room that a piece of typed text may take on the narrowest page, and its size when it has room. */
interface TextBox {
  widthMm: number;
  heightMm: number;
  sizePt: number;
}

const MM_PER_PT = 25.4 / 72;
export const LINE_HEIGHT = 1.3;

/** Below this, line breaks give way before the letters shrink further. */
const COMFORTABLE_PT = 7.5;
const SIZE_STEP_PT = 0.25;

/** No character of a class is wider than this, in ems. The printer cannot be asked: it runs no scripts. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;!'ijlI|]/, 0.36],
  [/[a-ln-vx-z0-9()/-]/, 0.69],
  [/[\u2e3a\u2e3b\ua9c4\ua9c5\ufdf0-\ufdfd]/, 11],
  [/[\u{12000}-\u{1254f}]/u, 5],
  [/[\u0b80-\u0dff\u1000-\u109f\u{10000}-\u{10ffff}]/u, 1.8],
];
const WIDEST_USUAL_EM = 1.1;

const widthEm = (character: string): number =>
  WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_USUAL_EM;

/** Wraps as a browser does: between words, and inside a word only when it is longer than a line. */
function lineCount(words: number[][], lineEm: number): number {
  let lines = 1;
  let usedEm = 0;
  for (const word of words) {
    const wordEm = word.reduce((total, em) => total + em, 0);
    if (usedEm > 0 && usedEm + wordEm > lineEm) usedEm = Infinity;
    for (const em of word) {
      if (usedEm + em > lineEm) [lines, usedEm] = [lines + 1, 0];
      usedEm += em;
    }
    usedEm += widthEm(' ');
  }
  return lines;
}

function fittingSizePt(paragraphs: string[], box: TextBox): number {
  const measured = paragraphs.map((text) => text.split(' ').map((word) => Array.from(word, widthEm)));
  let sizePt = box.sizePt;
  for (; sizePt > SIZE_STEP_PT; sizePt -= SIZE_STEP_PT) {
    const emMm = sizePt * MM_PER_PT;
    const lines = measured.reduce((total, words) => total + lineCount(words, box.widthMm / emMm), 0);
    if (lines * LINE_HEIGHT * emMm <= box.heightMm) break;
  }
  return sizePt;
}

/** Typed text, whole, at the largest size that stays inside its box, each line in its own direction. */
export function userText(text: string, box: TextBox): Markup {
  const typed = text
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/[ \t]+/g, ' ').trim())
    .filter(Boolean);
  const keepsBreaks = typed.length <= 1 || fittingSizePt(typed, box) >= COMFORTABLE_PT;
  const lines = keepsBreaks ? typed : [typed.join(' · ')];
  return html`<div class="typed" style="font-size:${fittingSizePt(lines, box)}pt">
    ${lines.map((line) => html`<div dir="auto">${line}</div>`)}
  </div>`;
}
