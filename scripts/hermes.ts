// Times the phone's sensor path, and the packing of a recording, on a Hermes VM.
import { LIMITS } from '@/lib/limits';
import { printTable } from './bench/table';
import { simulatedRuns } from './hermes/runs';
import { onHermes } from './hermes/vm';
import type { Samples } from './hermes/workload';

const SAMPLE_HZ = 400;

const runs = simulatedRuns(SAMPLE_HZ);
printTable(
  `The sensor path at ${SAMPLE_HZ} Hz`,
  Object.entries(onHermes('measure', runs)).map(([run, { usPerSample, longestPauseMs }]) => ({
    run,
    'µs a sample': usPerSample.toFixed(1),
    'longest pause, ms': longestPauseMs,
  })),
);

const longest: Samples = Array.from({ length: LIMITS.longestRunS * SAMPLE_HZ }, (_, i) => {
  const [, ...values] = runs.lap[i % runs.lap.length];
  return [i / SAMPLE_HZ, ...values];
});
printTable(
  'Packing a recording',
  [runs.lap, longest].map((samples) => {
    const { bytes, totalMs, longestPauseMs } = onHermes('share', samples);
    return {
      minutes: (samples.length / SAMPLE_HZ / 60).toFixed(1),
      MB: (bytes / 1e6).toFixed(1),
      seconds: (totalMs / 1000).toFixed(1),
      'longest pause, ms': longestPauseMs,
    };
  }),
);
