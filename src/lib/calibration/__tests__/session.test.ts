import { expect, it } from 'vitest';
import { column, row } from '../../inertial/rotation';
import { angleBetweenRad, DEG_PER_RAD } from '../../inertial/vector';
import { driveCalibration } from '../../simulation/drive';
import { createWorld } from '../../simulation/world';
import { mountOf, offsetsOf } from '../mount';

it.each([1, 2, 3])('finds a phone mounted at any angle in nine holds (seed %i)', (seed) => {
  const world = createWorld({ seed, phone: 'typical', mount: 'any' });
  const { outcome, holdsTaken } = driveCalibration(world);
  const normal = column(mountOf(outcome.calibration), 2);
  expect(holdsTaken).toBe(9);
  // The accelerometer's own cross-axis error turns the phone's axes by a few tenths of a degree.
  expect(angleBetweenRad(normal, row(world.bracketFromPhone, 2)) * DEG_PER_RAD).toBeLessThan(0.6);
});

it('repeats only the hold that was off the wall', () => {
  const fault = { kind: 'off-the-wall', at: 0.6, size: 3 };
  const { outcome, holdsTaken } = driveCalibration(createWorld({ seed: 1 }), { fault });
  expect(outcome.state).toBe('complete');
  expect(holdsTaken).toBe(10);
});

it('asks for a missing wedge', () => {
  const nudges = new Set();
  const fault = { kind: 'missing-wedge', at: 0, size: 1 };
  driveCalibration(createWorld({ seed: 1 }), { fault, onView: ({ nudge }) => nudges.add(nudge) });
  expect(nudges).toContain('Put the wedge on the center prong.');
});

it.each([0, 35, 90, -90])('keeps a mount whole through its offsets, at a roll of %i°', (rollOffsetDeg) => {
  const mount = mountOf({ pitchOffsetDeg: 20, rollOffsetDeg, yawBracketOffsetDeg: 180 });
  mountOf(offsetsOf(mount)).forEach((entry, i) => expect(entry).toBeCloseTo(mount[i], 12));
});
