import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { shownDeg } from '../../alignment/angle';
import { formatRange } from '../../alignment/format';
import { readDiameterMm } from '../diameter';
import { attempt } from '../problem';
import { readCamber, readThrustMaxDeg, readToe } from '../read-spec';
import { genericText, readSheet, SPEC_LINES, specSheetSchema } from '../sheet';
import { GENERIC_SPEC } from '../../alignment/spec';

const toe = (text, convention = {}) =>
  readToe(text, { plainUnit: 'degrees', perWheel: false, ...convention }).range;
const shown = ({ minDeg, maxDeg }) => [minDeg, maxDeg].map((deg) => shownDeg(deg).toNumber() + 0);

describe('toe as manuals print it', () => {
  test.each([
    [`10' ± 10'`, {}, 0, 0.33],
    ['+ 10′ ± 5′', { perWheel: true }, 0.17, 0.5],
    [`15'+ 15'/-10'`, {}, 0.08, 0.5],
    ['OUT 0.05° +/- 0.15°', { perWheel: true }, -0.4, 0.2],
    [`In 0° 10' 12" to In 0° 15' 00"`, {}, 0.17, 0.25],
    [`-10'48" ~ +10'48"`, {}, -0.18, 0.18],
    ['-0.10° to +0.30°', {}, -0.1, 0.3],
    ['0.1 degrees out to 0.3 degrees in', {}, -0.1, 0.3],
    ['-0.1-0.3', {}, -0.1, 0.3],
    ['3/16 +/- 3/16', {}, 0, 0.38],
    ['3/16 +/- 3/16 degrees', { plainUnit: 'inches' }, 0, 0.38],
    ['3/32 +/- 3/32', { plainUnit: 'inches', diameterMm: 727.71 }, 0, 0.37],
    ['3/32 +/- 3/32 inches at 28.65 in', {}, 0, 0.37],
    ['2±4 mm at the tire', { diameterMm: 650 }, -0.18, 0.53],
    ['0 to 3.0 mm', { diameterMm: 415 }, 0, 0.41],
    ['0 to 3.4mm', { diameterMm: 472 }, 0, 0.41],
    ['0,10 ± 0,20', {}, -0.1, 0.3],
    ['−0,1° … 0,3°', {}, -0.1, 0.3],
    ['  0° 10’ 48”   +-   0° 10’ 48’’ ', {}, 0, 0.36],
    ['0.3 to -0.1', {}, -0.1, 0.3],
    ['0.1 – 0.3', {}, 0.1, 0.3],
    ['-0.3--0.1', {}, -0.3, -0.1],
    ['.1 to .3', {}, 0.1, 0.3],
    ['0.1 to 0.3 toe-out', {}, -0.3, -0.1],
    ['Toe out: 0.1 to 0.3', {}, -0.3, -0.1],
    ['-0.1° to 0.3° in', {}, -0.1, 0.3],
    ['0.1 out to 0.3 in', {}, -0.1, 0.3],
    ['0.05 ± 0.15 out', {}, -0.2, 0.1],
    ['±0.1', {}, -0.1, 0.1],
    [`0 ± 12 min`, {}, -0.2, 0.2],
    [`15' -10'/+15'`, {}, 0.08, 0.5],
    [`5' ± 5' per wheel`, {}, 0, 0.33],
    [`total 10' ± 10'`, { perWheel: true }, 0, 0.33],
    ['0-1/8"', { diameterMm: 727.71 }, 0, 0.25],
    ['0 to ⅛ in', { plainUnit: 'inches', diameterMm: 727.71 }, 0, 0.25],
    ['0 ± 0.125 in.', { diameterMm: 727.71 }, -0.25, 0.25],
    ['1/16 in out to 1/8 in in', { diameterMm: 727.71 }, -0.12, 0.25],
  ])('%s %j', (text, convention, min, max) => {
    expect(shown(toe(text, convention))).toEqual([min, max]);
  });

  test.each([
    [`In 0° 10' 12"`, /one value, \+0\.17°/],
    ['2±4 mm', /needs the diameter/],
    ['2±4 mm at the rim', /needs the diameter/],
    ['1/16 ± 1/16 in', /inches or toe-in/],
    ['0.1 -0.3', /dash/],
    ['10 ± 10', /20\.00°.*minutes/],
    [`1 ± 30'`, /What unit is 1 in/],
    [`0°10 ± 5'`, /minutes\?/],
    [`0°75' ± 5'`, /up to 59/],
    ['OUT -0.05 ± 0.1', /two directions/],
    ['0.1° out to 0.3°', /Only one limit/],
    [`out 5' +10'/-5'`, /Which way/],
    [`0°09' ± 0°11' (0.15° ± 0.18°)`, /two forms/],
    ['10/20', /fraction or two limits/],
    ['0.1 0.3', /Put "to"/],
    ['0.1.2 to 0.3', /"0\.1\.2" cannot be read/],
    ['about 0.1', /"about" cannot be read/],
    ['0 to 0.1 per wheel total', /per wheel or the total/],
    ['0'.repeat(5000), /too long/],
  ])('refusal %#', (text, problem) => {
    expect(attempt(() => toe(text)).problem).toMatch(problem);
  });
});

describe('camber as manuals print it', () => {
  test.each([
    [`-1° 20' ± 30'`, -1.83, -0.83],
    [`-0°34' ± 45'`, -1.32, 0.18],
    [`0° (+10', -20')`, -0.33, 0.17],
    ['-1½ deg ± ½ deg', -2, -1],
    ['-1 1/4 to -1/4', -1.25, -0.25],
    ['0.5 neg to 0.25 pos', -0.5, 0.25],
    ['–1,5º to 0', -1.5, 0],
  ])('%s', (text, min, max) => {
    expect(shown(readCamber(text))).toEqual([min, max]);
  });

  test.each([
    ['-0.5-1.5', /dash/],
    ['-1-1/2 ± 1/2', /dash/],
    ['2 ± 1 mm', /as an angle/],
    ['1° in ± 0.5°', /"in" cannot be read/],
  ])('%s is refused', (text, problem) => {
    expect(attempt(() => readCamber(text)).problem).toMatch(problem);
  });
});

test('thrust is one limit for both sides', () => {
  expect([`9'`, '±0.15', '0° ± 0.15°', '-0.15 to 0.15'].map(readThrustMaxDeg)).toEqual([
    0.15, 0.15, 0.15, 0.15,
  ]);
  for (const text of ['0', '-0.1 to 0.3'])
    expect(attempt(() => readThrustMaxDeg(text)).problem).toMatch(/both sides/);
});

test('a diameter is read in inches or millimetres, and refused outside any wheel', () => {
  expect(['17', '17 in', '17”', '17,0 inches', '431.8', '431,8mm'].map(readDiameterMm)).toEqual(
    Array(6).fill(431.8),
  );
  for (const text of ['', '65', '17 mm', '650 in', '300°', '205/55R16', '-17']) {
    expect(attempt(() => readDiameterMm(text)).problem, text).toBeDefined();
  }
});

describe('for any spec', () => {
  const check = (property) => fc.assert(property, { seed: 7, numRuns: 1000 });
  const style = fc.record({
    minus: fc.constantFrom('-', '−', '–', '- '),
    minute: fc.constantFrom("'", '′', '’', ' min'),
    degree: fc.constantFrom('°', '° ', 'º', ' deg '),
    plusMinus: fc.constantFrom('±', ' ± ', ' +/- ', '+-'),
    to: fc.constantFrom(' to ', '~', ' … '),
  });
  const write = (minutes, { minus, degree, minute }) =>
    `${minutes < 0 ? minus : ''}${Math.floor(Math.abs(minutes) / 60)}${degree}${Math.abs(minutes) % 60}${minute}`;

  test('a nominal with its tolerance, and its limits in either order, give the same range', () => {
    check(
      fc.property(
        fc.integer({ min: -240, max: 120 }),
        fc.integer({ min: 1, max: 90 }),
        style,
        (nominal, give, s) => {
          const [low, high] = [write(nominal - give, s), write(nominal + give, s)];
          for (const text of [
            write(nominal, s) + s.plusMinus + write(give, s),
            low + s.to + high,
            high + s.to + low,
          ]) {
            expect(readCamber(text).minDeg).toBeCloseTo((nominal - give) / 60, 12);
            expect(readCamber(text).maxDeg).toBeCloseTo((nominal + give) / 60, 12);
          }
        },
      ),
    );
  });

  test('the echo reads back as itself, and per wheel doubles it', () => {
    check(
      fc.property(fc.integer({ min: -100, max: 100 }), fc.integer({ min: 1, max: 100 }), (low, width) => {
        const range = { minDeg: low / 100, maxDeg: (low + width) / 100 };
        expect(toe(formatRange(range))).toEqual(range);
        expect(toe(formatRange(range).replaceAll('.', ','), { perWheel: true }).maxDeg).toBe(
          2 * range.maxDeg,
        );
      }),
    );
  });

  test('any text gives a plausible range or a message, never a crash', () => {
    const piece = fc.constantFrom(
      ...`0 1 3 15 0.2 , . / - + ± ~ ° ' " ( ) in out mm at toe each`.split(' '),
      ' ',
    );
    const text = fc.oneof(
      fc.array(piece).map((pieces) => pieces.join('')),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(text, (typed) => {
        const { value, problem } = attempt(() => toe(typed, { diameterMm: 650 }));
        expect(
          value ? -6 <= value.minDeg && value.minDeg < value.maxDeg && value.maxDeg <= 6 : problem,
        ).toBeTruthy();
      }),
      { seed: 7, numRuns: 10_000 },
    );
  });
});

test.each(['max 0.15', "max. 9'", '0.15° maximum', '≤ 0.15', '<0.15', "9' or less"])(
  'thrust of %s is 0.15°',
  (text) => {
    expect(readThrustMaxDeg(text)).toBe(0.15);
  },
);

test('the generic figures that fill a blank line read as generic under any convention', () => {
  const lines = Object.fromEntries(SPEC_LINES.map((line) => [line, genericText(line)]));
  const sheet = specSheetSchema.parse({ ...lines, toeUnit: 'mm', toePerWheel: true });
  expect(readSheet(sheet).spec).toEqual({ ...GENERIC_SPEC, mode: 'custom' });
});
