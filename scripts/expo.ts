import { execFileSync } from 'node:child_process';

export const EXPO_CLI: string = require.resolve('expo/bin/cli');

/** Expo's tools would otherwise call Expo's servers, which no build here needs. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
}
