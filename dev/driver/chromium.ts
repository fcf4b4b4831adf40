import fs from 'node:fs';
import path from 'node:path';
import {chromium, type Browser} from 'playwright-core';

const findChromium = (): string => {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH and CHROMIUM_PATH is not set. See "What to have first" in README.md.',
    );
  }
  return executablePath;
};

/** Headless, with WebGL in software. */
export const launchChromium = (): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-quic',
    ],
  });
