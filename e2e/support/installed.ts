import { TestRunner } from 'vitest';

import { isInstalled, type TestTool } from '../../scripts/web/system-packages';

/** Skips the running test, by name, on a machine without the tool. In CI nothing is skipped. */
export function skipWithout(tool: TestTool) {
  if (!process.env.CI && !isInstalled(tool)) TestRunner.getCurrentTest()!.context.skip(`needs ${tool}`);
}
