// Runs the Expo CLI with its telemetry and online checks off, on any shell.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
createRequire(import.meta.url)('expo/bin/cli');
