import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import express from 'express';
import {createConnectMiddleware, loadConfig} from 'metro';
import {PROJECT_DIRECTORY} from '../node/paths';
import {isOwnOrigin} from './confinement';
import {prepareDataDirectory, resetDataDirectory} from './dataDirectory';
import {serveEngine} from './engineSocket';
import {createFileRoutes} from './fileRoutes';

export const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true&lazy=false';

const STATIC_DIRECTORIES = {
  '/': 'dev/public',
  '/canvaskit': 'node_modules/canvaskit-wasm/bin/full',
  '/inter': 'node_modules/@expo-google-fonts/inter',
  '/icons': 'node_modules/@ant-design/icons-react-native/fonts',
};

export interface DevServerOptions {
  /** 0 takes any free port. */
  port: number;
  dataDirectory: string;
  sceneFile?: string;
  /** Rebundles when a source file changes. */
  watch: boolean;
}

/** Listens on loopback and returns the preview's address. */
export const startDevServer = async ({
  port,
  dataDirectory,
  sceneFile,
  watch,
}: DevServerOptions): Promise<string> => {
  prepareDataDirectory(dataDirectory, sceneFile);
  const metroConfig = await loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/metro.config.js'),
  });
  const metro = await createConnectMiddleware(metroConfig, {watch});

  const app = express();
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const killEngines = serveEngine(server, dataDirectory);

  app.use((request, response, next) =>
    isOwnOrigin(request) ? next() : response.sendStatus(403),
  );
  for (const [route, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(route, express.static(path.join(PROJECT_DIRECTORY, directory)));
  }
  app.post('/reset', async (_request, response) => {
    await killEngines();
    resetDataDirectory(dataDirectory);
    response.sendStatus(204);
  });
  app.use(createFileRoutes(dataDirectory));
  app.get(/^\/dev\/index\.(bundle|map)$/, metro.metroServer.processRequest);

  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};
