import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Recording } from '@/lib/recording/recording';

import { recordingSource } from '../recording-source';
import { Run } from '../run';

/** Plays `seconds` of samples at 500 Hz into a session whose view is its sample count. */
function start({ seconds, overAt = Infinity, throwsAt = Infinity }) {
  const recording = new Recording();
  const record = recording.recordInto();
  for (let i = 0; i < seconds * 500; i += 1) record(i / 500, 0, 0, 0, 0, 0, 9.8);
  let samples = 0;
  const push = () => {
    if (++samples >= throwsAt) throw new Error('No fit');
  };
  const session = { push, view: () => ({ samples }), end: vi.fn() };
  const run = new Run(session, { activity: () => ({}), isOver: (view) => view.samples >= overAt });
  const frames = [];
  run.start(
    recordingSource(recording, () => 1),
    (frame) => frames.push(frame),
  );
  return { run, session, frames };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('gives the session every sample, and the screen at most 30 frames a second', () => {
  const { run, session, frames } = start({ seconds: 10 });
  vi.advanceTimersByTime(11_000);
  expect(run.recording.sampleCount).toBe(5000);
  expect(frames.length).toBeLessThanOrEqual(300);
  expect(frames.at(-1)).toEqual({ view: { samples: 5000 }, interruption: 'silence' });
  expect(session.end).toHaveBeenCalledOnce();
});

it('stops the sensors in the background, without ending the session', () => {
  const { run, session, frames } = start({ seconds: 10 });
  vi.advanceTimersByTime(1000);
  run.interrupt('background');
  expect(frames.at(-1).interruption).toBe('background');
  expect(vi.getTimerCount()).toBe(0);
  expect(session.end).not.toHaveBeenCalled();
});

it('stops the sensors once the run is over, and nothing interrupts it after that', () => {
  const { run } = start({ seconds: 10, overAt: 500 });
  vi.advanceTimersByTime(2000);
  expect(vi.getTimerCount()).toBe(0);
  run.interrupt('background');
  expect(run.state().interruption).toBeNull();
});

it('stops and says so when the session throws, so that no stale reading looks live', () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  const { frames } = start({ seconds: 10, throwsAt: 100 });
  vi.advanceTimersByTime(2000);
  expect(frames.at(-1)).toEqual({ view: { samples: 100 }, interruption: 'error' });
  expect(logged).toHaveBeenCalledOnce();
  logged.mockRestore();
});
