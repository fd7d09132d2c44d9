import which from 'which';
import { PrerequisiteError } from './PrerequisiteError.ts';
import { readSetting } from './readSetting.ts';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

export function findChromium(): string {
  const configuredPath = readSetting('CHROMIUM_PATH');
  const candidates = configuredPath ? [configuredPath] : COMMAND_NAMES;
  const executablePath = candidates
    .map(candidate => which.sync(candidate, { nothrow: true }))
    .find(path => path !== null);
  if (!executablePath) {
    throw new PrerequisiteError(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
