import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { adjustPlan, instructionFor, offersThrustLine, rearNeedsWork } from '../adjustment';
import { compareResults } from '../comparison';
import { findingsOf, headline, steeringText } from '../findings';
import { DEFAULT_TOE_DISPLAY } from '../format';
import { GENERIC_SPEC, specState, vehicleSpecSchema } from '../spec';
import { allValues } from '../values';
import { resultsOf, sampleLap } from './sample-lap';

const toe = fc.integer({ min: -800, max: 800 }).map((n) => n / 1000);
const toes = fc.record({ FL: toe, FR: toe, RL: toe, RR: toe });
const seeded = { seed: 7, numRuns: 200 };

describe('angles', () => {
  it('gives thrust +0.10° and names RL for rear toes of 0.20° and 0', () => {
    const results = resultsOf(sampleLap({ RL: 0.2, RR: 0 }));
    expect(results.thrust).toMatchObject({ deg: 0.1, state: 'in' });
    expect(results.offendingWheel).toBe('RL');
    expect(results.totalToe.rear.deg).toBe(0.2);
  });

  it.each([
    [15, 5, 5],
    [15, -5, 10],
  ])('turns rear toes of %i′ and %i′ into %i′ of thrust', (left, right, thrust) => {
    expect(resultsOf(sampleLap({ RL: left / 60, RR: right / 60 })).thrust.deg * 60).toBeCloseTo(thrust, 9);
  });

  it('names the wheel farther from its target, not the one with more toe', () => {
    expect(resultsOf(sampleLap({ RL: 0.1, RR: -0.05 })).offendingWheel).toBe('RR');
  });

  it('names no wheel for a thrust under 0.05°', () => {
    expect(resultsOf(sampleLap({ RL: 0.399, RR: 0.3 })).offendingWheel).toBeNull();
    expect(resultsOf(sampleLap({ RL: 0.4, RR: 0.3 })).offendingWheel).toBe('RL');
  });

  it('holds the steering wheel left when the front wheels point right', () => {
    const results = resultsOf(sampleLap({ FL: 0.25, FR: -0.15 }), { steeringRatio: 12 });
    expect(results.steerAhead.deg).toBe(0.2);
    expect(steeringText(results)).toContain('2.4° left');
  });

  it('keeps totals and flips thrust and steer-ahead in a mirror', () => {
    fc.assert(
      fc.property(toes, ({ FL, FR, RL, RR }) => {
        const a = resultsOf(sampleLap({ FL, FR, RL, RR }));
        const b = resultsOf(sampleLap({ FL: FR, FR: FL, RL: RR, RR: RL }));
        expect(b.totalToe).toEqual(a.totalToe);
        expect(a.thrust.deg + b.thrust.deg).toBe(0);
        expect(a.steerAhead.deg + b.steerAhead.deg).toBe(0);
        expect(b.state).toBe(a.state);
      }),
      seeded,
    );
  });
});

describe('spec state', () => {
  it.each([
    [0, 'in'],
    [-0.004, 'in'],
    [0.204, 'in'],
    [0.205, 'near'],
    [0.254, 'near'],
    [0.255, 'out'],
    [-0.05, 'near'],
    [-0.06, 'out'],
  ])('rates %f against 0 to 0.20 as %s', (deg, state) => {
    expect(specState(deg, GENERIC_SPEC.front.totalToe)).toBe(state);
  });

  it('judges against the ends as they are shown', () => {
    expect(specState(0.17, { minDeg: 0, maxDeg: 10 / 60 })).toBe('in');
  });

  it('refuses a range that is upside down', () => {
    const front = { ...GENERIC_SPEC.front, camber: { minDeg: 1, maxDeg: 0 } };
    expect(vehicleSpecSchema.safeParse({ ...GENERIC_SPEC, front }).success).toBe(false);
  });
});

describe('confidence', () => {
  it.each([
    [{ repeatDiffDeg: 0.02, floorSlopeDeg: -1 }, 'High'],
    [{ repeatDiffDeg: 0.0201 }, 'Medium'],
    [{ repeatDiffDeg: 0.04, floorSlopeDeg: 2 }, 'Medium'],
    [{ repeatDiffDeg: 0.041 }, 'Low'],
    [{ floorSlopeDeg: -2.01 }, 'Low'],
  ])('rates %o as %s', (FL, level) => {
    expect(resultsOf(sampleLap({}, { FL })).wheels.FL.confidence.level).toBe(level);
  });

  it.each([
    [30, 'High'],
    [31, 'Medium'],
    [61, 'Low'],
  ])('rates a calibration of %i days as %s, with one reason for all wheels', (calibrationAgeDays, level) => {
    const { confidence } = resultsOf(sampleLap(), { calibrationAgeDays });
    expect(confidence.level).toBe(level);
    expect(confidence.doubts).toHaveLength(level === 'High' ? 0 : 1);
  });

  it.each([
    [0.06, 'High'],
    [0.061, 'Medium'],
    [0.121, 'Low'],
  ])('rates an axle known to ±%f as %s', (front, level) => {
    const { totalToe } = resultsOf(sampleLap({}, {}, { totalToeIntervalDeg: { front, rear: 0.04 } }));
    expect([totalToe.front.confidence.level, totalToe.rear.confidence.level]).toEqual([level, 'High']);
  });

  it('gives a value from several wheels their lowest rating and every reason, worst first', () => {
    const results = resultsOf(sampleLap({}, { RL: { repeatDiffDeg: 0.0201 }, RR: { floorSlopeDeg: 2.5 } }));
    const lowered = allValues(results).filter((value) => value.confidence.level === 'Low');
    expect(lowered.map((value) => value.label)).toEqual([
      'Rear total toe',
      'Rear right toe',
      'Rear right camber',
      'Rear cross camber',
      'Thrust angle',
      'Steer-ahead',
    ]);
    expect(results.thrust.confidence.doubts.map((doubt) => doubt.reason)).toEqual([
      'The floor slopes 2.50° beside the rear right tire; High allows 1°.',
      'Two readings of the rear left wheel differed by 0.021°; High allows 0.02°.',
    ]);
  });
});

describe('adjustment', () => {
  it.each([
    [0.25, 'Turn the front of the tire out 0.20°'],
    [-0.07, 'Turn the front of the tire in 0.12°'],
    [0.085, 'Turn the front of the tire out 0.04°'],
    [0.08, 'On target: leave it as it is'],
    [0.02, 'On target: leave it as it is'],
  ])('for a toe of %f says: %s', (FL, text) => {
    const { targetToeDeg } = adjustPlan(resultsOf(sampleLap({ FL })), 'FL', false);
    expect(instructionFor(FL, targetToeDeg).text).toBe(text);
  });

  it('centers the steering wheel and the total on the thrust line', () => {
    fc.assert(
      fc.property(toes, (start) => {
        const [FL, FR] = ['FL', 'FR'].map(
          (wheel) => adjustPlan(resultsOf(sampleLap(start)), wheel, true).targetToeDeg,
        );
        const after = resultsOf(sampleLap({ ...start, FL, FR }));
        expect(after.steerAhead.deg).toBeCloseTo(0, 12);
        expect(after.totalToe.front.deg).toBeCloseTo(0.1, 12);
      }),
      seeded,
    );
  });

  it('offers the thrust line past 0.03°, and asks for the rear first when it is out', () => {
    const withRear = (RL, RR) => resultsOf(sampleLap({ RL, RR }));
    expect([withRear(0.11, 0.05), withRear(0.05, 0.13)].map(offersThrustLine)).toEqual([false, true]);
    expect([withRear(0.2, 0), withRear(0.25, 0), withRear(0.2, 0.2)].map(rearNeedsWork)).toEqual([
      false,
      true,
      true,
    ]);
  });
});

describe('plain words', () => {
  const front = (toe, input?) => findingsOf(resultsOf(sampleLap(toe), input), DEFAULT_TOE_DISPLAY)[0].text;

  it('names the edge that wears, and only when the tires point that way', () => {
    expect(front({ FL: 0.2, FR: 0.2 })).toMatch(/toward each other by 0.40°.*outer edges/);
    expect(front({ FL: -0.2, FR: -0.2 })).toMatch(/away from each other by 0.40°.*inner edges/);
    const spec = {
      ...GENERIC_SPEC,
      front: { ...GENERIC_SPEC.front, totalToe: { minDeg: 0.3, maxDeg: 0.5 } },
    };
    expect(front({}, { spec })).toMatch(/less toe-in than the target\.$/);
  });

  it('explains a good total made of two bad wheels', () => {
    expect(front({ FL: 0.3, FR: -0.2 })).toContain('do not share it evenly');
  });

  it('says when the targets are generic', () => {
    expect(headline(resultsOf(sampleLap())).detail).toBe('14 of 14 values are within the generic targets.');
  });
});

describe('comparison', () => {
  it('gives each value a delta, and calls no change clear that the ± can explain', () => {
    const changes = compareResults(
      resultsOf(sampleLap({ FL: 0.254, FR: 0.05, RL: 0.07 })),
      resultsOf(sampleLap({ FL: 0.046, FR: 0.07, RL: 0.2 })),
    );
    const byLabel = Object.fromEntries(changes.map((c) => [c.after.label, [c.deltaDeg, c.trend]]));
    expect(changes).toHaveLength(14);
    expect(byLabel).toMatchObject({
      'Front left toe': [-0.2, 'closer'],
      'Front right toe': [0.02, 'unclear'],
      'Rear left toe': [0.13, 'farther'],
      'Rear total toe': [0.13, 'in-range'],
    });
  });
});
