// Installs a package's dependencies when they are missing or its manifest has changed.
// Usage: node scripts/install.mjs [FOLDER]
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

process.chdir(process.argv[2] ?? '.');

const STAMP = 'node_modules/.installed-from';

// `npm pack` leaves the lock file out of a tarball.
const isLocked = () => existsSync('package-lock.json');
const manifestHash = () =>
  createHash('sha256')
    .update(readFileSync(isLocked() ? 'package-lock.json' : 'package.json'))
    .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== manifestHash()) {
  execSync(`npm ${isLocked() ? 'ci' : 'install'} --include=dev`, { stdio: 'inherit' });
  writeFileSync(STAMP, manifestHash());
}
