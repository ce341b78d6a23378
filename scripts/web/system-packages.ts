import { spawnSync } from 'node:child_process';

/** Installs Debian packages where that needs no password. The caller checks whether it worked. */
export function installSystemPackages(names: string[]): void {
  const aptGet = `${process.getuid?.() === 0 ? '' : 'sudo -n '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  spawnSync(`${aptGet} update; ${aptGet} install -y --no-install-recommends ${names.join(' ')}`, {
    shell: true,
    stdio: 'inherit',
  });
}
