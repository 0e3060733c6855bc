import { type ChildProcess, spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve(__dirname, '..');

/** Metro cannot bundle sqlite-wasm, so the database worker loads it from the public directory. */
export function copySqliteFiles(): void {
  const sourceDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
    cpSync(
      path.join(sourceDirectory, fileName),
      path.join(PREVIEW_DIRECTORY, 'public', 'sqlite', fileName),
    );
  }
}

/** Runs an Expo CLI command on the preview project, without network access or prompts. */
export function spawnExpo(command: 'start' | 'export', options: string[]): ChildProcess {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), command, ...options], {
    cwd: PREVIEW_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const forwardSignal = () => child.kill('SIGTERM');
  process.once('SIGTERM', forwardSignal);
  child.once('exit', () => process.off('SIGTERM', forwardSignal));
  return child;
}
