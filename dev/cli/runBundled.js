// Usage: node dev/cli/runBundled.js ENTRY.ts [ARGUMENT...]
// Runs a TypeScript command from a cached bundle, which starts several times faster than tsx.
// This file is JavaScript because it runs before any compiler is loaded.
// The npm script clears NODE_EXTRA_CA_CERTS, whose certificates Node would parse at start; the command uses no network.
const fs = require('node:fs');
const path = require('node:path');

const [entryPath] = process.argv.splice(2, 1);
const bundlePath = path.resolve(
  'build/cli',
  `${path.parse(entryPath).name}.js`,
);
const inputListPath = `${bundlePath}.inputs.json`;

const getModificationTimeMs = filePath =>
  fs.statSync(filePath, {throwIfNoEntry: false})?.mtimeMs;

const isBundleCurrent = () =>
  fs.existsSync(bundlePath) &&
  fs.existsSync(inputListPath) &&
  JSON.parse(fs.readFileSync(inputListPath, 'utf8')).every(
    ([inputPath, timeMs]) => getModificationTimeMs(inputPath) === timeMs,
  );

/** Another run may read the file meanwhile. */
const writeAtomically = (filePath, content) => {
  const partialPath = `${filePath}.${process.pid}.partial`;
  fs.writeFileSync(partialPath, content);
  fs.renameSync(partialPath, filePath);
};

const buildBundle = () => {
  const {outputFiles, metafile} = require('esbuild').buildSync({
    entryPoints: [entryPath],
    bundle: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    define: {'process.env.NODE_ENV': '"production"'},
    minifyWhitespace: true,
    metafile: true,
    write: false,
  });
  const inputs = Object.keys(metafile.inputs).map(inputPath => [
    inputPath,
    getModificationTimeMs(inputPath),
  ]);
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  writeAtomically(bundlePath, outputFiles[0].contents);
  writeAtomically(inputListPath, JSON.stringify(inputs));
};

if (!isBundleCurrent()) {
  buildBundle();
}
require(bundlePath);
