import { describe, expect, it } from 'vitest';
import { WHEELS } from '../../alignment/wheels';
import { driveCalibration, driveLap } from '../../simulation/drive';
import { lapStream } from '../../simulation/lap-stream';
import { createWorld } from '../../simulation/world';
import { LapSession } from '../session';

const BRISK = { lapS: 140, pauseChance: 0, fumbleChance: 0 };

function walk({ seed = 8, user = {}, fault = undefined, extraRounds = 0 } = {}) {
  const world = createWorld({ seed, phone: 'typical', user: { ...BRISK, ...user } });
  const session = new LapSession(driveCalibration(world).outcome.calibration);
  const stream = lapStream(world, () => session.view(), { fault });
  const flagged = new Set();
  let warnedAt;
  const outcomes = driveLap(stream, session, extraRounds, {
    onView: ({ failedRepeat, warning, step }) => {
      if (failedRepeat) flagged.add(failedRepeat.wheel);
      if (warning) warnedAt ??= step;
    },
  });
  return {
    outcomes,
    outcome: outcomes.at(-1),
    truth: stream.truths.at(-1),
    flagged,
    warnedAt,
    view: session.view(),
  };
}

function expectRight({ outcome, truth }) {
  expect(outcome.reasons).toBeUndefined();
  for (const wheel of WHEELS) {
    const { toeDeg, camberDeg } = outcome.measurement.wheels[wheel];
    expect(Math.abs(toeDeg - truth.toeDeg[wheel])).toBeLessThan(0.045);
    expect(Math.abs(camberDeg - truth.camberDeg[wheel])).toBeLessThan(0.13);
  }
}

describe('a lap from raw samples', () => {
  it.each([8, 9, 11, 12])('finds the toe and camber of car %i', (seed) => expectRight(walk({ seed })));

  it('takes no slow slide along the rim for a bias', () => {
    expectRight(walk({ seed: 6, user: { fumbleChance: 0.3 } }));
  });

  it('flags a failed repeat at its wheel and takes it again', () => {
    const lap = walk({ fault: { kind: 'slip', at: 0.3, size: 0.2 } });
    expect([...lap.flagged]).toEqual(['RR']);
    expectRight(lap);
  });

  it('follows a step in the bias during a hold', () => {
    expectRight(walk({ fault: { kind: 'bias-step', at: 0.4, size: 0.15, during: 'rest' } }));
  });

  it('mends a prong that was off the lip with one more round', () => {
    const lap = walk({ fault: { kind: 'prong-on-tire', at: 0.15, size: 0.2 }, extraRounds: 1 });
    expect(lap.outcomes[0].reasons.at(-1)).toMatch(/rear left wheel/);
    expectRight(lap);
  });

  it.each([0.2, 0.5, 0.7])('offers no further round once the steering has moved (at %f)', (at) => {
    const { outcomes, view } = walk({ fault: { kind: 'steering-moved', at, size: 0.4 }, extraRounds: 1 });
    expect(outcomes).toHaveLength(1);
    expect(view.canGoOn).toBe(false);
    expect(outcomes[0].reasons.at(-1)).toMatch(/steering.*Center the steering wheel/);
  });

  it.each([
    [4, 0.154],
    [231, 0.212],
    [253, 0.131],
  ])('takes no small slip between the rounds for scale (car %i, %f°)', (seed, size) => {
    const fault = { kind: 'phone-shifted-between-rounds', at: 0, size, axis: 'y' };
    const lap = walk({ seed, user: { lapS: 150, pauseChance: 0.05, fumbleChance: 0.04 }, fault });
    if (lap.outcome.state === 'complete') expectRight(lap);
    else expect(lap.outcome.reasons[0]).toMatch(/moved in its cradle/);
  });

  it('blames noise, not the car, for a slow lap that misses widely', () => {
    const { outcome, view } = walk({ seed: 7, user: { lapS: 360 } });
    expect(outcome.reasons.at(-1)).toMatch(/gyroscope noise/);
    expect(view.canGoOn).toBe(true);
  });

  it('warns at the wheel that reads differently', () => {
    const { warnedAt } = walk({ fault: { kind: 'wheel-moved', at: 0.3, size: 0.27 } });
    expect(warnedAt).toMatchObject({ round: 2, wheel: 'RR', kind: 'A' });
  });

  it('keeps its heading when the system takes a slow slide for a bias', () => {
    const fault = { kind: 'bias-tracked-at-rest', at: 0.72, size: 6.1, during: 'move' };
    const lap = walk({ seed: 1240, user: createWorld({ seed: 1240 }).user, fault, extraRounds: 1 });
    expect(lap.outcomes).toHaveLength(2);
    expectRight(lap);
  });

  it.each([
    [{ kind: 'gap', at: 0.25, size: 0.8 }, /samples were lost/, 7],
    [{ kind: 'clipping', at: 0.25, size: 250 }, /faster than the gyroscope/, 7],
    [{ kind: 'rate-change', at: 0.25, size: 35, during: 'rest' }, /slowed down/, 8],
    [{ kind: 'backward-time', at: 0.25, size: 2 }, /clock/, 7],
    [{ kind: 'slip-every-try', at: 0, size: 0.3 }, /disagreed 3 times/, 1],
    [{ kind: 'mirrored', at: 0, size: 1 }, /clockwise/, 15],
    [{ kind: 'phone-shifted-between-rounds', at: 0, size: 0.4, axis: 'y' }, /moved in its cradle/, 21],
    [{ kind: 'phone-reseated', at: 0, size: 1.5, axis: 'x' }, /calibrate again/i, 14],
    [{ kind: 'cut-short', at: 0.7, size: 1 }, /stopped at/, 27],
    [{ kind: 'wheel-moved', at: 0.3, size: 0.27 }, /rear left wheel stands out/, 28],
    [{ kind: 'skipped-wheel', at: 0, size: 1 }, /front left wheel/, 28],
  ])('gives no numbers for %j, and names the cause', (fault, cause, mostHolds) => {
    const { outcome, view } = walk({ fault });
    expect(outcome.state).toBe('failed');
    expect(outcome.reasons.join(' ')).toMatch(cause);
    expect(outcome.reasons.join(' ')).not.toContain('°');
    expect(view.holdsDone).toBeLessThanOrEqual(mostHolds);
  });

  it('refuses to run past 30 minutes', () => {
    const session = new LapSession(driveCalibration(createWorld({ seed: 8 })).outcome.calibration);
    for (let t = 0; t < 1802; t += 0.02) session.push(t, Math.sin(t), 0, 0.3, 0, 0, 9.81);
    expect(session.view().outcome.reasons[0]).toMatch(/30 minutes/);
  });
});
