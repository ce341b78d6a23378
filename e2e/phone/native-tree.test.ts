import { execFile } from 'node:child_process';

import { expect, test } from 'vitest';

const LONGEST_MS = 900_000;

// The tests themselves are in e2e/native. `npm run test:native` runs them alone, with Jest's own options.
test.each(['iOS', 'Android'])(
  'the app works in React Native’s own tree for %s',
  { timeout: LONGEST_MS },
  async (platform) => {
    const jest = ['node_modules/jest/bin/jest.js', '--runInBand', '--selectProjects', platform];
    const { error, report } = await new Promise((resolve) =>
      execFile(process.execPath, jest, { maxBuffer: Infinity }, (error, _, report) =>
        resolve({ error, report }),
      ),
    );
    expect(error?.code ?? 0, report).toBe(0);
    console.log(report.match(/^Tests: .*/m)[0]);
  },
);
