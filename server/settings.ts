import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

export type Settings = { port: number; host: string; dataDir: string; adminPassword?: string };

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const port = env.PORT?.trim() || '8080';
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new Error(`PORT must be a whole number from 0 to 65535, not "${port}".`);
  }
  return {
    port: Number(port),
    host: env.HOST?.trim() || '127.0.0.1',
    dataDir: resolve(env.DATA_DIR || join(homedir(), '.overlay-estimator')),
    adminPassword: env.ADMIN_PASSWORD?.trim() || undefined,
  };
}
