import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { TestProject } from 'vitest/node';

import { getChromium } from '../../scripts/web/chromium';
import { exportWebBuild } from '../../scripts/web/export';
import { serveWebBuild } from '../../scripts/web/serve';

declare module 'vitest' {
  export interface ProvidedContext {
    appUrl: string;
    chromiumPath: string;
  }
}

export default async function setUp(project: TestProject) {
  project.provide('chromiumPath', getChromium());

  // The tests run on a copy, which shows that the build needs nothing from the repository.
  const copy = mkdtempSync(join(tmpdir(), 'wheel-alignment-web-'));
  cpSync(exportWebBuild(), copy, { recursive: true });
  const { url, server } = await serveWebBuild(copy, 0);
  project.provide('appUrl', url);

  return () => {
    server.close();
    rmSync(copy, { recursive: true });
  };
}
