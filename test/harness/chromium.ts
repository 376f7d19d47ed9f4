import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first: the full browser spends over a second of CPU on each new window.
const executableNames = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns `CHROMIUM_PATH`, or else the preferred Chromium executable on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executable =
    process.env.CHROMIUM_PATH ??
    executableNames
      .flatMap(name => directories.map(directory => path.join(directory, name)))
      .find(existsSync);
  if (executable === undefined) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executable;
}
