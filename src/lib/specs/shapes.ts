import Decimal from 'decimal.js';

import { SpecProblem } from './problem';

/** One amount with its sign and direction: three groups. */
const VALUE = '([io]?)([+-]?)N([io]?)';

const ONE_VALUE = new RegExp(`^${VALUE}$`);
const TOLERANCE = new RegExp(`^${VALUE}±N([io]?)$`);
const UNEVEN_TOLERANCE = new RegExp(`^${VALUE}(\\+N/?-N|-N/?\\+N)$`);
const THREE_COLUMNS = /^([+-]?)N\/?([+-]?)N\/?([+-]?)N$/;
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

/** Three numbers with no labels are a table's columns if the middle one is about halfway between the others. */
function centeredColumns(shape: string, sizes: Decimal[]): Decimal[] | null {
  const match = THREE_COLUMNS.exec(shape);
  if (!match) return null;
  const [low, middle, high] = sizes.map((size, column) => (match[column + 1] === '-' ? size.neg() : size));
  const offCenter = low.plus(high).div(2).minus(middle).abs();
  return offCenter.lt(high.minus(low).abs().div(5)) ? [low, high] : null;
}

function unlabelledLimits(shape: string, sizes: Decimal[]): Decimal[] {
  const [first, second, third] = sizes;
  if (shape === '±N') return [first.neg(), first];

  const one = ONE_VALUE.exec(shape);
  if (one) return [signed(first, one[2], one[1] + one[3])];

  const even = TOLERANCE.exec(shape);
  if (even) {
    const nominal = signed(first, even[2], even[1] + even[3] + even[4]);
    return [nominal.minus(second), nominal.plus(second)];
  }

  const columns = centeredColumns(shape, sizes);
  const uneven = UNEVEN_TOLERANCE.exec(shape);
  if (columns && uneven)
    throw new SpecProblem(
      'Are these three columns, or a target and its tolerances? Put "to" between the limits.',
    );
  if (columns) return columns;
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

/** The one or two limits that a shape states, from the sizes of its amounts. A labelled nominal must lie between. */
export function limitsOf(shape: string, sizes: Decimal[]): Decimal[] {
  const labelsTrail = /[lnh]$/.test(shape) && !/^[lnh]/.test(shape);
  const columns = shape.match(labelsTrail ? /[^lnh]*[lnh]/g : /[lnh]?[^lnh]+/g) ?? [''];
  const unread = [...sizes];
  const [limits, nominals]: Decimal[][] = [[], []];
  for (const column of columns) {
    const bare = column
      .replace(/[lnh]/, '')
      .replace(columns.length > 1 ? /^[/~]+|[/~]+$/g : /^\/+|\/+$/g, '');
    const values = unlabelledLimits(bare, unread.splice(0, bare.split('N').length - 1));
    (column.includes('n') && values.length === 1 ? nominals : limits).push(...values);
  }
  if (columns.length === 1) return [...limits, ...nominals];
  if (limits.length !== 2 || nominals.length > 1) throw new SpecProblem('Give one minimum and one maximum.');
  if (nominals.some((nominal) => limits[0].minus(nominal).times(limits[1].minus(nominal)).gt(0)))
    throw new SpecProblem('The nominal is not between the two limits. Check their signs.');
  return limits;
}
