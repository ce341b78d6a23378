import { type Amount, fillUnits, type PlainUnit } from './amount';
import type { Scanned } from './scan';

/** One way of stating a spec: a shape without brackets, with an N for each of its amounts. */
export interface Form {
  shape: string;
  amounts: Required<Amount>[];
}

const BRACKET = /\(([^()]*)\)/g;
const ONE_VALUE = /^n?[io]?[+-]?\d[io]?$/;
const TOLERANCE = /^(±\d|\+\d\/?-\d|-\d\/?\+\d)$/;
const VALUE_WITH_TWIN = /([io]?)([+-]?)\d([io]?)\(([io]?[+-]?\d[io]?)\)/g;

const indicesIn = (shape: string): number[] => (shape.match(/\d/g) ?? []).map(Number);
const withoutIndices = (shape: string): string => shape.replace(/\d/g, 'N');

/** Brackets that hold the whole spec again. They need not repeat its words. */
function secondWhole(outside: string, inside: string): string {
  if (withoutIndices(outside).replace(/[iolnh]/g, '') !== withoutIndices(inside)) return inside;
  const indices = indicesIn(inside);
  return outside.replace(/\d/g, () => String(indices.shift()));
}

/** Brackets after each number. They need not repeat its word or a tolerance's sign, but do repeat its minus. */
const secondByValue = (shape: string): string =>
  shape.replace(VALUE_WITH_TWIN, (_, before, sign, after, twin, at) => {
    if (twin.length > 1) return twin;
    const startsValue = at === 0 || '~lnh'.includes(shape[at - 1]);
    return before + (startsValue ? '' : sign) + twin + after;
  });

function shapesOf(scanned: string): [first: string, second?: string] {
  const closed = scanned.replace(/\([^()]*$/, '$&)');
  const shape = closed.replace(/\(([^()\d]*)\)/g, '$1');
  const insides = [...shape.matchAll(BRACKET)].map(([, inside]) => inside);
  const outside = shape.replace(BRACKET, '');
  if (insides.length === 0) return [shape];
  if (insides.length === 1) {
    const [inside] = insides;
    const [outer, inner] = [outside, inside].map((part) => indicesIn(part).length);
    if (outer === 0 || (ONE_VALUE.test(outside) && TOLERANCE.test(inside)))
      return [shape.replace(BRACKET, '$1')];
    if (ONE_VALUE.test(outside) && inner > 1) return [`${inside}n${outside.replace('n', '')}`];
    if (outer === inner) return [outside, secondWhole(outside, inside)];
  }
  return [outside, secondByValue(shape)];
}

/** What manuals print in brackets beside each unit. */
const twinUnit = ({ unit }: Amount): PlainUnit =>
  unit === 'mm' ? 'inches' : unit === 'inches' ? 'mm' : 'degrees';

/** The spec as it stands outside its brackets and, where those state it again, as it stands inside them. */
export function formsOf({ shape, amounts, plainUnit }: Scanned): [first: Form, second?: Form] {
  const filled = new Map<number, Required<Amount>>();
  function formOf(part: string, unit: PlainUnit): Form {
    const fresh = indicesIn(part).filter((index) => !filled.has(index));
    fillUnits(
      fresh.map((index) => amounts[index]),
      unit,
    ).forEach((amount, position) => filled.set(fresh[position], amount));
    return { shape: withoutIndices(part), amounts: indicesIn(part).map((index) => filled.get(index)!) };
  }

  const [firstShape, secondShape] = shapesOf(shape);
  const first = formOf(firstShape, plainUnit);
  return secondShape && first.amounts.length > 0
    ? [first, formOf(secondShape, twinUnit(first.amounts[0]))]
    : [first];
}
