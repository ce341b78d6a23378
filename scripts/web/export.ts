import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const BUILD = 'dist';
const STAMP = '.cache/web-build-sources';
const SOURCES = [
  'app',
  'src',
  'assets',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

function filesUnder(path: string): string[] {
  if (!existsSync(path) || path.endsWith('__tests__')) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the web build unless its sources are as they were last time, and returns its folder. */
export function exportWebBuild(): string {
  const sources = fingerprint();
  const built = existsSync(join(BUILD, 'index.html')) && existsSync(STAMP);
  if (built && readFileSync(STAMP, 'utf8') === sources) return BUILD;

  console.error('Building the app for the browser. The first build takes a minute or two...');
  rmSync(STAMP, { force: true });
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', BUILD],
    {
      // Under a test runner NODE_ENV is "test", which would change the bundle.
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  mkdirSync('.cache', { recursive: true });
  writeFileSync(STAMP, sources);
  return BUILD;
}
