import { describe, expect, it } from 'vitest';
import { WHEELS } from '../../alignment/wheels';
import { LapSession } from '../../lap/session';
import { carTruth } from '../car';
import { driveCalibration, driveLap } from '../drive';
import { lapStream } from '../lap-stream';
import { DEMO_CARS, DEMO_MISTAKES, demoWorld } from '../presets';

const { calibration } = driveCalibration(demoWorld('ideal', 'in-spec')).outcome;

function walk(world, options = {}, sensorCalibration = calibration) {
  const session = new LapSession(sensorCalibration);
  const views = [];
  const stream = lapStream(world, () => session.view(), options);
  const outcomes = driveLap(stream, session, 1, { onView: (view) => views.push(view) });
  return { outcomes, states: outcomes.map(({ state }) => state), views, stream };
}

describe('the demo', () => {
  it.each(Object.keys(DEMO_CARS).filter((id) => id !== 'bent-rim' && id !== 'far-out'))(
    'measures the car %s to the digits shown, on the near-perfect phone',
    (id) => {
      const world = demoWorld('ideal', id);
      const { wheels } = walk(world).outcomes[0].measurement;
      for (const wheel of WHEELS) {
        expect(wheels[wheel].toeDeg).toBeCloseTo(carTruth(world.car).toeDeg[wheel], 2);
        expect(wheels[wheel].camberDeg).toBeCloseTo(carTruth(world.car).camberDeg[wheel], 2);
      }
    },
  );

  it('flips a bent rim’s runout when the car is rolled', () => {
    const world = demoWorld('ideal', 'bent-rim');
    const toeDeg = (rolled) => walk(world, { rolled }).outcomes[0].measurement.wheels.RL.toeDeg;
    expect(toeDeg(false)).toBeCloseTo(0.08 + 0.12, 2);
    expect(toeDeg(true)).toBeCloseTo(0.08 - 0.12, 2);
  });

  it.each(['quiet', 'typical', 'noisy'])('gives numbers at the first try on the %s phone', (phone) => {
    const world = demoWorld(phone, 'pothole');
    expect(walk(world, {}, driveCalibration(world).outcome.calibration).states).toEqual(['complete']);
  });

  it.each([
    ['slip', ['complete']],
    ['slips-thrice', ['failed']],
    ['closure', ['failed', 'complete']],
    ['steering-moved', ['failed']],
    ['phone-shifted', ['failed']],
    ['mirrored', ['failed']],
    ['gap', ['failed']],
  ])('ends the mistake %s as %j', (id, states) => {
    expect(walk(demoWorld('ideal', 'in-spec'), { fault: DEMO_MISTAKES[id].lap }).states).toEqual(states);
  });

  it.each(['missing-wedge', 'wrong-flip'])('has the user put right the mistake %s when told', (id) => {
    const told = [];
    const { outcome } = driveCalibration(demoWorld('ideal', 'in-spec'), {
      fault: DEMO_MISTAKES[id].calibration,
      onView: (view) => told.push(view.nudge ?? view.repeatReason),
    });
    expect(told.some(Boolean)).toBe(true);
    expect(outcome.state).toBe('complete');
  });
});

describe('the user', () => {
  it.each([135, 360])('walks a lap in about %i s', (lapS) => {
    const world = demoWorld('ideal', 'in-spec');
    const { stream } = walk({ ...world, user: { ...world.user, lapS } });
    expect(Math.abs(stream.elapsedS / lapS - 1)).toBeLessThan(0.08);
  });

  it('waits for Retry when asked to', () => {
    const session = new LapSession(calibration);
    const options = { fault: DEMO_MISTAKES.slip.lap, waitsForRetry: true };
    const stream = lapStream(demoWorld('ideal', 'in-spec'), () => session.view(), options);
    stream.advance(60, session.push);
    expect(session.view()).toMatchObject({ failedRepeat: { wheel: 'FL' }, holdsTaken: 2 });
    session.retry();
    stream.advance(300, session.push);
    expect(session.view().outcome.state).toBe('complete');
  });
});
