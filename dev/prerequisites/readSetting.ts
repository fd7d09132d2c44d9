import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Reads a variable from the environment, or else from `.env` in the working directory. */
export function readSetting(variableName: string): string | undefined {
  const fileSettings = existsSync('.env')
    ? parseEnv(readFileSync('.env', 'utf8'))
    : {};
  const settings: NodeJS.ProcessEnv = { ...fileSettings, ...process.env };
  return settings[variableName] || undefined;
}
