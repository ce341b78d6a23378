import { type Amount, leadingAmount, type PlainUnit } from './amount';
import { SpecProblem } from './problem';
import { tidy } from './tidy';

export type SpecKind = 'toe' | 'camber' | 'cross camber' | 'thrust';

/**
 * A spec reduced to one character a token. A digit is that amount's index; i and o are in and out (for camber,
 * positive and negative); l, n and h label the low, nominal and high column; + - ± ~ / ( ) stand for themselves.
 */
export interface Scanned {
  shape: string;
  amounts: Amount[];
  /** The unit of numbers that carry none: one that stands apart in the text, or else the given one. */
  plainUnit: PlainUnit;
}

const MOST_AMOUNTS = 10;

const words = (spellings: string): RegExp => new RegExp(`^(?:${spellings})(?![a-z])(?:\\.(?!\\d))?`);

const TOKENS: [RegExp, string][] = [
  [/^[+\-±~/()]/, '$&'],
  [/^[,;]/, '/'],
  [/^[ :=|*]/, ''],
  [words('minimum'), 'l'],
  [words('nominal'), 'n'],
  [words('maximum'), 'h'],
  [words('front|rear|wheel|axle|angle|spec|service|allowable|acceptable|range|setting|from|between'), ''],
];
const TOKENS_OF: Record<SpecKind, [RegExp, string][]> = {
  toe: [
    // As a row's heading, "toe-in" says only that positive is in.
    [/^toe[ -]?in(?=[ :()]*(-|in|out|minimum|nominal|maximum))/, ''],
    [words('(toe[ -]?)?in'), 'i'],
    [words('(toe[ -]?)?out'), 'o'],
    [words('toe|distance|tire|tyre|rim( inner)?'), ''],
  ],
  camber: [
    [words('p|pos|positive'), 'i'],
    [words('n|neg|negative'), 'o'],
    [words('camber|left|right|lh|rh|side'), ''],
  ],
  'cross camber': [[words('cross[ -]?camber|cross|camber|difference|split'), '']],
  thrust: [[words('thrust'), '']],
};
const LOOSE_UNITS: Record<string, PlainUnit> = { '°': 'degrees', mm: 'mm', inch: 'inches' };

/** Straight after a bare number, "in" is inches or toe-in. The rest of the text may settle which. */
function settleIn(text: string, plainUnit: PlainUnit): string {
  const spelled = text.replace(/(\d) ?in (?=in|out|toe)/g, '$1inch ');
  const bareIn = /(\d) ?in(?![a-z])/g;
  if (spelled.search(bareIn) < 0) return spelled;
  const besideMm = spelled.includes('mm') && spelled.includes('(');
  if (!besideMm && /\d ?out/.test(spelled)) return spelled;
  const hasDirection = /^\D*\b(in|out)\b/.test(spelled);
  if (plainUnit === 'inches' || besideMm || hasDirection) return spelled.replace(bareIn, '$1inch ');
  throw new SpecProblem('Does "in" mean inches or toe-in? Write "inch" or "toe-in".');
}

/** Quotes the word as it was typed, not as it was tidied. */
function unreadable(rest: string, typed: string, kind: SpecKind): SpecProblem {
  const [start] = /^(?:[a-z]+|[\d.]+|.)/su.exec(rest)!;
  const culprit = typed.split(/\s+/).findLast((each) => tidy(each).includes(start));
  return new SpecProblem(
    `${culprit ? `"${culprit}"` : 'Some of this'} cannot be read as part of a ${kind} spec.`,
  );
}

export function scan(tidied: string, typed: string, kind: SpecKind, plainUnit: PlainUnit): Scanned {
  const scanned: Scanned = { shape: '', amounts: [], plainUnit };
  const tokens = [...TOKENS_OF[kind], ...TOKENS];
  let rest = kind === 'toe' ? settleIn(tidied, plainUnit) : tidied;
  while (rest) {
    const found = leadingAmount(rest);
    const unit = /^(?:°|mm\b|inch\b)/.exec(rest)?.[0];
    if (found) {
      if (scanned.amounts.length === MOST_AMOUNTS)
        throw new SpecProblem('That is too many numbers for one spec.');
      scanned.shape += scanned.amounts.push(found.amount) - 1;
      rest = rest.slice(found.length);
    } else if (unit && !/\d$/.test(scanned.shape)) {
      scanned.plainUnit = LOOSE_UNITS[unit];
      rest = rest.slice(unit.length);
    } else {
      const token = tokens.find(([pattern]) => pattern.test(rest));
      if (!token) throw unreadable(rest, typed, kind);
      const [text] = token[0].exec(rest)!;
      scanned.shape += text.replace(text, token[1]);
      rest = rest.slice(text.length);
    }
  }
  if (scanned.amounts.length === 0) throw new SpecProblem('There is no number in this.');
  return scanned;
}
