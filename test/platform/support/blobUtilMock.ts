import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const sandbox = fs.mkdtempSync(path.join(os.tmpdir(), 'cyclora-phone-'));
const dirs = {
  DocumentDir: `${sandbox}/documents`,
  CacheDir: `${sandbox}/cache`,
};

/** Empties the app's sandbox, as a fresh installation finds it. */
export const resetSandbox = () =>
  Object.values(dirs).forEach(directory => {
    fs.rmSync(directory, {recursive: true, force: true});
    fs.mkdirSync(directory);
  });

/** Writes a file where the system pickers and the camera leave theirs. */
export const writeCacheFile = (name, text = 'bytes') => {
  fs.writeFileSync(`${dirs.CacheDir}/${name}`, text);
  return `${dirs.CacheDir}/${name}`;
};

resetSandbox();
afterAll(() => fs.rmSync(sandbox, {recursive: true}));

const refuseExistingPath = filePath => {
  if (fs.existsSync(filePath)) {
    throw Object.assign(new Error(`'${filePath}' already exists`), {
      code: 'EEXIST',
    });
  }
};

/** Real files, with the stricter of the library's two native behaviours for each call. */
export const blobUtilMock = {
  fs: {
    dirs,
    cp: async (source, destination) => {
      refuseExistingPath(destination);
      fs.copyFileSync(source, destination);
    },
    exists: async filePath => fs.existsSync(filePath),
    isDir: async filePath =>
      fs.existsSync(filePath) && fs.statSync(filePath).isDirectory(),
    ls: async directory => fs.readdirSync(directory),
    mkdir: async directory => {
      refuseExistingPath(directory);
      fs.mkdirSync(directory, {recursive: true});
    },
    readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
    stat: async filePath => {
      const stats = fs.statSync(filePath);
      return {
        size: stats.size,
        type: stats.isDirectory() ? 'directory' : 'file',
      };
    },
    unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
    writeFile: jest.fn(async (filePath, text, encoding) => {
      fs.mkdirSync(path.dirname(filePath), {recursive: true});
      fs.writeFileSync(filePath, text, encoding);
    }),
  },
  ios: {excludeFromBackupKey: jest.fn(async () => {})},
};
