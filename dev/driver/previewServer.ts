import {spawn} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';

export interface PreviewAddress {
  url: string;
  dataDirectory: string;
}

export interface PreviewServer extends PreviewAddress {
  stop(): void;
}

/** Runs the dev server as a child process, on a free port and an empty data directory. */
export const startPreviewServer = async (): Promise<PreviewServer> => {
  const dataDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'cyclora-preview-'),
  );
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', '--no-watch'],
    {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        PORT: '0',
        CYCLORA_DATA_DIRECTORY: dataDirectory,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stop = (): void => {
    child.kill();
    fs.rmSync(dataDirectory, {recursive: true, force: true, maxRetries: 3});
  };
  process.once('exit', stop);

  for await (const line of readline.createInterface({input: child.stdout})) {
    const url = line.match(/http:\S+/)?.[0];
    if (url) {
      return {url, dataDirectory, stop};
    }
  }
  throw new Error('the dev server ended before it printed its address');
};
