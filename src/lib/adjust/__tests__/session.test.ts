import { describe, expect, it } from 'vitest';
import { WHEELS } from '../../alignment/wheels';
import { FAULT_REASONS } from '../../capture/faults';
import { LapSession } from '../../lap/session';
import { adjustStream } from '../../simulation/adjust-stream';
import { onWheel } from '../../simulation/car-poses';
import { drive, driveCalibration, driveLap } from '../../simulation/drive';
import { Hands } from '../../simulation/hands';
import { lapStream } from '../../simulation/lap-stream';
import { slide } from '../../simulation/motion';
import { tilted, turned } from '../../simulation/pose';
import { DEMO_CARS, demoWorld } from '../../simulation/presets';
import { Rig } from '../../simulation/rig';
import { SampleStream } from '../../simulation/stream';
import { createWorld } from '../../simulation/world';
import { AdjustSession } from '../session';

const TARGET = 0.05;
const BRISK = { lapS: 150, pauseChance: 0, fumbleChance: 0 };

function measured(world) {
  const { calibration } = driveCalibration(world).outcome;
  const lap = new LapSession(calibration);
  const { measurement } = driveLap(
    lapStream(world, () => lap.view()),
    lap,
    2,
  ).at(-1);
  return { world, calibration, measurement };
}

const ideal = measured(demoWorld('ideal', 'toe-in'));
const typical = measured(demoWorld('typical', 'toe-in'));

/** Every view of a session in which the user follows the prompts, with the true toe. */
function follow({ world: lapWorld, ...lap }, seconds, { wheel = 'FL', ...options } = {}) {
  const world = { ...lapWorld };
  const session = new AdjustSession({ ...lap, wheel, targetToeDeg: TARGET });
  const stream = adjustStream(world, wheel, () => session.view(), options);
  const views = [];
  const onView = (view) => views.push({ ...view, trueDeg: world.car.toeDeg[wheel] });
  drive(stream, session, { onView }, () => stream.elapsedS >= seconds);
  return { views, last: views.at(-1) };
}

/** Every view of a session in which the user takes the reference, goes to FL, and then does `then`. */
function scripted({ world, ...lap }, then, targetToeDeg = TARGET) {
  const session = new AdjustSession({ ...lap, wheel: 'FL', targetToeDeg });
  const rig = new Rig(world, 'test');
  const hands = new Hands(rig, 180);
  const views = [];
  function* hold(wheel, moveS = 2.5) {
    yield* hands.place(onWheel(rig, world.car, WHEELS.indexOf(wheel)), 'pressed', moveS);
    yield* hands.wait(3.5);
  }
  function* turnIn(deg, seconds) {
    const to = turned(hands.pose, [-deg, 0, 0]);
    yield slide(hands.pose, to, seconds);
    hands.pose = to;
  }
  function* script() {
    yield* hold('RL');
    yield* hold('FL');
    views.length = 0;
    views.push(session.view());
    yield* then({ rig, hands, hold, turnIn });
  }
  const stream = new SampleStream(rig, script());
  while (!stream.finished) {
    stream.advance(0.1, session.push);
    views.push(session.view());
  }
  return { views, first: views[0], last: views.at(-1) };
}

const isGreen = (view) => view.live?.green === true;

describe('the live toe', () => {
  it('reads 0.20° out for FL at 0.25° and a target of 0.05°', () => {
    const { last } = follow(ideal, 20, { mayTurn: () => false });
    expect(last).toMatchObject({ stage: 'adjust', wheel: 'FL', referencesTaken: 1, live: { green: false } });
    expect(last.live.amountDeg).toBeCloseTo(0.2, 2);
  });

  it.each(['FL', 'FR'])('takes %s in the plane of a floor that slopes along the car', (wheel) => {
    const car = {
      ...DEMO_CARS.pothole.car,
      camberDeg: { FL: 0, FR: -4, RL: -3, RR: -1 },
      slopeAlongDeg: 2.5,
      slopeAcrossDeg: -1,
    };
    const lap = measured(createWorld({ seed: 4, phone: 'ideal', mount: 'any', car, user: BRISK }));
    const { last } = follow(lap, 20, { wheel, mayTurn: () => false });
    expect(last.live.toeDeg).toBeCloseTo(car.toeDeg[wheel], 2);
  });

  it.each([0.01, 0.05, 0.5])('follows a turn of 0.3° at %f°/s', (rate) => {
    const { first, last } = scripted(typical, function* ({ hands, turnIn }) {
      yield* hands.wait(8);
      yield* turnIn(0.3, 0.3 / rate);
      yield* hands.wait(5);
    });
    expect(last.live.toeDeg - first.live.toeDeg).toBeGreaterThan(0.2);
    expect(Math.abs(last.live.toeDeg - 0.55)).toBeLessThan(last.live.intervalDeg);
  });

  it('holds steady on a wheel left alone, until green is withheld and the reference wanted', () => {
    const { views, first, last } = scripted(typical, ({ hands }) => hands.wait(120), 0.25);
    expect(isGreen(first)).toBe(true);
    expect(Math.abs(last.live.toeDeg - 0.25)).toBeLessThan(0.06);
    expect(last).toMatchObject({ stage: 'reference', wheel: 'RL', live: { green: false } });
    expect(last.referenceReason).toMatch(/drifted/);
    expect(views.filter(isGreen).every((view) => view.live.intervalDeg < 0.06)).toBe(true);
  });

  it('is narrower after a second reference than after the first', () => {
    const { views, first, last } = scripted(typical, function* ({ hands, hold }) {
      yield* hands.wait(90);
      yield* hold('RL');
      yield* hold('FL');
    });
    expect(last.referencesTaken).toBe(2);
    expect(last.live.intervalDeg).toBeLessThan(first.live.intervalDeg);
    expect(views.some((view) => view.live?.intervalDeg > 0.06)).toBe(true);
  });

  it('never shows green after a lap whose rear toe is too uncertain', () => {
    const { wheels } = ideal.measurement;
    const measurement = {
      ...ideal.measurement,
      wheels: { ...wheels, RL: { ...wheels.RL, toeIntervalDeg: 0.07 } },
    };
    const { last } = scripted({ ...ideal, measurement }, ({ hands }) => hands.wait(5), 0.25);
    expect(last).toMatchObject({ stage: 'adjust', live: { green: false } });
    expect(last.nudge).toMatch(/measure again/);
  });
});

describe('a user who follows the prompts', () => {
  it.each([1, 2, 3, 4])('reaches a true green in run %i', (run) => {
    const green = follow(typical, 150, { run }).views.find(isGreen);
    expect(Math.abs(green.trueDeg - TARGET)).toBeLessThan(0.06);
  });
});

describe('mistakes', () => {
  it('drops the reading at a lift, and finds a turn made meanwhile', () => {
    const { views, last } = scripted(
      ideal,
      function* ({ hands }) {
        const seated = hands.pose;
        yield* hands.pickUp();
        yield* hands.place(turned(seated, [0.1, 0, 0]), 'pressed', 2);
        yield* hands.wait(4);
      },
      0.25,
    );
    expect(views.slice(3).some(isGreen)).toBe(false);
    expect(views[10].live).toBeNull();
    expect(last.live.toeDeg).toBeCloseTo(0.15, 2);
  });

  it('drops the reading when a prong eases off the lip', () => {
    const { last } = scripted(ideal, function* ({ hands }) {
      yield slide(hands.pose, tilted(hands.pose, [0.5, 0.1, 0]), 3);
    });
    expect(last.live).toBeNull();
  });

  it.each([
    [{ FL: 'FR' }, /Wrong side/],
    [{ FL: 'RL' }, /seems to be the rear left/],
    [{ RL: 'RR' }, /seems to be the rear right/],
    [{ RL: 'FL' }, /seems to be the front left/],
  ])('does not take %o', (strays, nudge) => {
    const { views, last } = follow(ideal, 35, { strays, mayTurn: () => false });
    expect(views.some((view) => nudge.test(view.nudge))).toBe(true);
    expect(last.live.toeDeg).toBeCloseTo(0.25, 2);
  });

  it('asks for the reference again after the user spins round on the way', () => {
    const { last } = scripted(typical, function* ({ hands }) {
      yield* hands.place(turned(hands.pose, [360, 0, 0]), 'pressed', 4);
      yield* hands.wait(6);
    });
    expect(last).toMatchObject({ stage: 'reference', live: { green: false } });
  });

  it.each([
    ['gap', 0.8, 'gap'],
    ['not-a-number', 0.8, 'gap'],
    ['backward-time', 5, 'clock'],
    ['clipping', 250, 'clipped'],
  ])('ends with its reason at a %s', (kind, size, cause) => {
    const { views, last } = follow(typical, 30, { fault: { kind, size, at: 0 } });
    expect(last.failure).toBe(FAULT_REASONS[cause]);
    expect(views.some((view) => view.live)).toBe(false);
  });

  it.each(['move', 'rest'])('shows no wrong green after a step in the bias in a %s', (during) => {
    const { views } = follow(typical, 150, { fault: { kind: 'bias-step', size: 0.2, at: 0, during } });
    const green = views.find(isGreen);
    expect(green.referencesTaken).toBeGreaterThan(1);
    expect(Math.abs(green.trueDeg - TARGET)).toBeLessThan(0.06);
  });
});
