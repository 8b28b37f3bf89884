// Runs the Expo CLI with no telemetry and no calls to Expo's servers, on any shell.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
createRequire(import.meta.url)('expo/bin/cli');
