import Decimal from 'decimal.js';

import { SpecProblem } from './problem';

/** One amount with its sign and direction: three groups. */
const VALUE = '([io]?)([+-]?)N([io]?)';

const ONE_VALUE = new RegExp(`^${VALUE}$`);
const TOLERANCE = new RegExp(`^${VALUE}±N([io]?)$`);
const UNEVEN_TOLERANCE = new RegExp(`^${VALUE}(\\+N/?-N|-N/?\\+N)$`);
const TWO_LIMITS = new RegExp(`^${VALUE}[~-]${VALUE}$`);

function signed(size: Decimal, sign: string, directions: string): Decimal {
  if (directions.length > 1 || (sign && directions === 'o') || (sign === '-' && directions === 'i')) {
    throw new SpecProblem('A number has two directions. Give it a sign or a word, not both.');
  }
  return sign === '-' || directions === 'o' ? size.neg() : size;
}

function twoLimits(match: RegExpExecArray, [first, second]: Decimal[]): Decimal[] {
  const [, opening, firstSign, afterFirst, beforeSecond, secondSign, closing] = match;
  // A word at either end of the whole range, as in "0.1 to 0.3 out", covers a limit that has none of its own.
  const ownFirst = opening + afterFirst;
  const ownSecond = beforeSecond + closing;
  const firstWord = ownFirst || (firstSign ? '' : closing);
  const secondWord = ownSecond || (secondSign ? '' : opening);
  const unmarked = (word: string, sign: string, size: Decimal): boolean => !word && !sign && !size.isZero();
  if (
    (firstWord || secondWord) &&
    (unmarked(firstWord, firstSign, first) || unmarked(secondWord, secondSign, second))
  ) {
    throw new SpecProblem('Only one limit has a direction. Give both one.');
  }
  return [signed(first, firstSign, firstWord), signed(second, secondSign, secondWord)];
}

/** The one or two limits that a scanned shape states, from the sizes of its amounts. */
export function limitsOf(shape: string, sizes: Decimal[]): Decimal[] {
  const [first, second, third] = sizes;
  if (shape === '±N') return [first.neg(), first];

  const one = ONE_VALUE.exec(shape);
  if (one) return [signed(first, one[2], one[1] + one[3])];

  const even = TOLERANCE.exec(shape);
  if (even) {
    const nominal = signed(first, even[2], even[1] + even[3] + even[4]);
    return [nominal.minus(second), nominal.plus(second)];
  }

  const uneven = UNEVEN_TOLERANCE.exec(shape);
  if (uneven) {
    if (shape.includes('o'))
      throw new SpecProblem('Which way does the plus go here? Type the two limits instead.');
    const nominal = signed(first, uneven[2], uneven[1] + uneven[3]);
    const [up, down] = uneven[4].startsWith('+') ? [second, third] : [third, second];
    return [nominal.minus(down), nominal.plus(up)];
  }

  const range = TWO_LIMITS.exec(shape);
  if (range) return twoLimits(range, sizes);

  throw new SpecProblem('Put "to" between two limits, or ± (or +/-) before a tolerance.');
}
