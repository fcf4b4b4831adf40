// Usage: [PORT=8090] npm run dev [-- --scene-file EQUIRECTANGULAR_PHOTO] [--no-watch]
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildEngineIfStale} from '../node/engineBuild';
import {DEV_DATA_DIRECTORY} from '../node/paths';
import {runMain} from '../node/runMain';
import {BUNDLE_PATH, startDevServer} from './devServer';

const DEFAULT_PORT = 8090;

runMain(async () => {
  const {values} = parseArgs({
    options: {'scene-file': {type: 'string'}, 'no-watch': {type: 'boolean'}},
  });
  buildEngineIfStale();
  const address = await startDevServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    dataDirectory: DEV_DATA_DIRECTORY,
    sceneFile:
      values['scene-file'] &&
      path.resolve(process.env.INIT_CWD ?? '', values['scene-file']),
    watch: !values['no-watch'],
  });
  console.log('Bundling the app…');
  const bundle = await fetch(address + BUNDLE_PATH);
  await bundle.arrayBuffer();
  console.log(`Cyclora is running at ${address}`);
});
