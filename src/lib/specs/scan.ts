import { type Amount, leadingAmount, type PlainUnit } from './amount';
import { SpecProblem } from './problem';

export type SpecKind = 'toe' | 'camber' | 'thrust';

/** A spec reduced to its amounts and to one letter a token: N an amount, i in, o out, and + - ± ~ / as such. */
export interface Scanned {
  shape: string;
  amounts: Amount[];
}

const MARKS: Record<string, string> = {
  '+': '+',
  '-': '-',
  '±': '±',
  '~': '~',
  '/': '/',
  ',': '/',
  ';': '/',
};
const SKIPPED = ' ():';
const WORDS: Record<SpecKind, [RegExp, string][]> = {
  toe: [
    [/^(toe[ -]?)?in(?![a-z])/, 'i'],
    [/^(toe[ -]?)?out(?![a-z])/, 'o'],
    [/^toe(?![a-z])/, ''],
  ],
  camber: [
    [/^pos(itive)?(?![a-z])\.?(?!\d)/, 'i'],
    [/^neg(ative)?(?![a-z])\.?(?!\d)/, 'o'],
  ],
  thrust: [[/^(max(imum)?(?![a-z])\.?(?!\d)|<=?|≤|or less)/, '']],
};

/** Straight after a bare number, "in" is inches or toe-in. The rest of the text may settle which. */
function settleIn(text: string, plainUnit: PlainUnit): string {
  const spelled = text.replace(/(\d) ?in (?=in|out|toe)/g, '$1inch ');
  const bareIn = /(\d) ?in(?![a-z])/g;
  if (spelled.search(bareIn) < 0 || /\d ?out/.test(spelled)) return spelled;
  if (plainUnit === 'inches') return spelled.replace(bareIn, '$1inch ');
  throw new SpecProblem('Does "in" mean inches or toe-in? Write "inch" or "toe-in".');
}

export function scan(tidied: string, kind: SpecKind, plainUnit: PlainUnit): Scanned {
  const scanned: Scanned = { shape: '', amounts: [] };
  let rest = kind === 'toe' ? settleIn(tidied, plainUnit) : tidied;
  while (rest) {
    const found = leadingAmount(rest);
    const word = WORDS[kind].find(([pattern]) => pattern.test(rest));
    if (found) {
      scanned.shape += 'N';
      scanned.amounts.push(found.amount);
      rest = rest.slice(found.length);
    } else if (word) {
      scanned.shape += word[1];
      rest = rest.replace(word[0], '');
    } else if (rest[0] in MARKS || SKIPPED.includes(rest[0])) {
      scanned.shape += MARKS[rest[0]] ?? '';
      rest = rest.slice(1);
    } else {
      throw new SpecProblem(`"${rest.split(' ')[0]}" cannot be read as part of a ${kind} spec.`);
    }
  }
  return scanned;
}
