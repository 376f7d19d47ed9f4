import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const executable =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        executableNames.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (executable === undefined) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executable;
}
