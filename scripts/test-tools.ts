// Installs the system programs and fonts that the tests check PDFs and print files with.
import { spawnSync } from 'node:child_process';

import { installSystemPackages } from './web/system-packages';

/** Each Debian package, with a command that prints something once it is there. */
const PROBES = {
  'poppler-utils': 'command -v pdftotext',
  'prusa-slicer': 'command -v prusa-slicer',
  fontconfig: 'command -v fc-list',
  'fonts-noto-core': 'fc-list :lang=ar',
  'fonts-noto-cjk': 'fc-list :lang=ja',
};

const missing = (): string[] =>
  Object.entries(PROBES)
    .filter(([, probe]) => !spawnSync(probe, { shell: true, encoding: 'utf8' }).stdout)
    .map(([name]) => name);

if (missing().length > 0) {
  installSystemPackages(missing());
  const left = missing();
  if (left.length > 0)
    console.error(`Some tests need these, which could not be installed: ${left.join(', ')}`);
}
