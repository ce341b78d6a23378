import { spawnSync } from 'node:child_process';

/** The Debian packages that tests check PDFs and print files with, each with a command that prints once it is there. */
export const TEST_TOOLS = {
  'poppler-utils': 'command -v pdftotext',
  'prusa-slicer': 'command -v prusa-slicer',
  fontconfig: 'command -v fc-list',
  'fonts-noto-core': 'fc-list :lang=ar',
  'fonts-noto-cjk': 'fc-list :lang=ja',
};
export type TestTool = keyof typeof TEST_TOOLS;

const prints = (command: string): boolean =>
  Boolean(spawnSync(command, { shell: true, encoding: 'utf8' }).stdout);

export const isInstalled = (tool: TestTool): boolean => prints(TEST_TOOLS[tool]);

/** Installs Debian packages where that needs no password, and otherwise does nothing. The caller checks. */
export function installSystemPackages(names: string[]): void {
  const aptGet = `${process.getuid?.() === 0 ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  if (!prints(`${aptGet} --version`)) return;
  console.error(`Installing ${names.join(', ')} with apt-get. This can take a few minutes...`);
  spawnSync(`${aptGet} update; ${aptGet} install -y --no-install-recommends ${names.join(' ')}`, {
    shell: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
