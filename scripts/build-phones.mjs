// Bundles the app for iOS and Android, and compiles both bundles to Hermes bytecode.
import { spawnSync } from 'node:child_process';

const command = ['scripts/expo.mjs', 'export', '--output-dir', 'build/phones'];
const platforms = ['--platform', 'ios', '--platform', 'android'];

// React Native's Hermes compiler for Linux is an x64 program. Anywhere else, a failure is real.
const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
if (lacksCompiler) {
  console.warn(`Hermes has no compiler for Linux on ${process.arch}: bytecode is NOT checked.`);
}

const options = [...platforms, ...(lacksCompiler ? ['--no-bytecode'] : [])];
const { status } = spawnSync(process.execPath, [...command, ...options], { stdio: 'inherit' });
process.exitCode = status ?? 1;
